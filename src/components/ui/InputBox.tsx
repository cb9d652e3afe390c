import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface ControlledInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends ControlledInputProps {
  textVariant: TextVariant;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text input shared by `TextField` and `SearchField`. */
export function InputBox({
  textVariant,
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, colorScheme, typography } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const enclosingSheet = useBottomSheetInternal(true);

  // A sheet avoids the keyboard only while one of its inputs is registered as the keyboard target.
  function setSheetKeyboardTarget(target: number | undefined) {
    const keyboardState = enclosingSheet?.animatedKeyboardState;
    keyboardState?.set({ ...keyboardState.get(), target });
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.contentSecondary}
        cursorColor={colors.accentContent}
        selectionColor={colors.progressIndicator}
        keyboardAppearance={colorScheme}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          setSheetKeyboardTarget(event.nativeEvent.target);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setSheetKeyboardTarget(undefined);
          onBlur?.(event);
        }}
        style={[styles.input, typography[textVariant]]}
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
