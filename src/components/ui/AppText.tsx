import { use } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { MAX_FONT_SCALE, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { TextComponentsContext } from './TextComponentsContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Uses equal-width digits, so that a changing number does not shift the layout. */
  tabular?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'contentPrimary',
  tabular = false,
  centered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const { Text } = use(TextComponentsContext);
  const { colors, typography } = useTheme();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
