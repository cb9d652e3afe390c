import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/dimensions';

import { AppText } from './AppText';
import { InputBox } from './InputBox';
import { useAnnouncement } from './useAnnouncement';
import type { ControlledInputProps } from './useSheetAwareInput';

interface TextFieldProps extends ControlledInputProps {
  label: string;
  /** Shown as "5/50". The caller counts, so that the counter agrees with its validation rule. */
  counter?: { count: number; limit: number };
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, counter, error, style, ...inputProps }: TextFieldProps) {
  useAnnouncement(error);
  const counterText = counter && (
    <AppText
      variant="labelMedium"
      color={counter.count > counter.limit ? 'errorContent' : 'contentSecondary'}
      tabular
    >
      {counter.count}/{counter.limit}
    </AppText>
  );

  return (
    <View style={[styles.field, style]}>
      <AppText variant="overline" color="contentSecondary" aria-hidden>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        {...inputProps}
        textVariant="titleMedium"
        invalid={Boolean(error)}
        trailing={counterText}
      />
      {error ? (
        <AppText role="alert" variant="bodySmall" color="errorContent">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing[6] },
});
