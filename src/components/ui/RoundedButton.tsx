import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { hasContainer, useControlColors, type ControlVariant } from './controlColors';
import { getTouchTargetStyle } from './getTouchTargetStyle';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const METRICS_BY_SIZE = {
  small: {
    layout: { minHeight: 36, paddingHorizontal: spacing[14], gap: spacing[6] },
    iconSize: 16,
    textVariant: 'labelLarge',
  },
  medium: {
    layout: { minHeight: 44, paddingHorizontal: spacing[16], gap: spacing[8] },
    iconSize: 18,
    textVariant: 'titleSmall',
  },
  large: {
    layout: { minHeight: 52, paddingHorizontal: spacing[24], gap: spacing[8] },
    iconSize: 20,
    textVariant: 'titleMedium',
  },
} as const;

interface RoundedButtonProps {
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  size?: keyof typeof METRICS_BY_SIZE;
  icon?: LucideIcon;
  iconFilled?: boolean;
  disabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  busy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function RoundedButton({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  iconFilled,
  disabled = false,
  busy = false,
  'aria-label': accessibilityLabel = label,
  style,
}: RoundedButtonProps) {
  const { layout, iconSize, textVariant } = METRICS_BY_SIZE[size];
  const { containerStyle, contentColor } = useControlColors(disabled ? 'muted' : variant);

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[getTouchTargetStyle({ height: layout.minHeight }), style]}
    >
      <View style={[styles.container, layout, hasContainer(variant) && containerStyle]}>
        {busy && <Spinner color={contentColor} />}
        {!busy && icon && (
          <Icon icon={icon} size={iconSize} color={contentColor} filled={iconFilled} />
        )}
        <AppText
          variant={textVariant}
          color={contentColor}
          centered
          maxFontSizeMultiplier={size === 'small' ? BAR_MAX_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingVertical: spacing[6],
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
