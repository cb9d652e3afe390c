import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { TextComponentsContext } from './TextComponentsContext';
import { useSheetAwareInput, type ControlledInputProps } from './useSheetAwareInput';

interface InputBoxProps extends ControlledInputProps {
  textVariant: TextVariant;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text input shared by `TextField` and `SearchField`. */
export function InputBox({ textVariant, invalid, leading, trailing, ...props }: InputBoxProps) {
  const { TextInput } = use(TextComponentsContext);
  const styles = useStyles();
  const { colors, colorScheme, typography } = useTheme();
  const { onFocus, onBlur, ...inputProps } = useSheetAwareInput(props);
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight is omitted: on iOS it moves the text of a single-line input off center.
  const { fontFamily, fontSize } = typography[textVariant];

  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.contentSecondary}
        cursorColor={colors.accentContent}
        selectionColor={colors.progressIndicator}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    minHeight: sizes.textField,
    paddingHorizontal: spacing[14],
    borderWidth: sizes.borderEmphasized,
    borderRadius: radii.large,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.containerDefault,
  },
  focused: { borderColor: colors.accentContent },
  invalid: { borderColor: colors.errorContent },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.contentPrimary,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
