import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { radii, spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { useControlColors, type ControlVariant } from './controlColors';
import { Icon } from './Icon';

const ICON_SIZE = 8;

interface BadgeProps {
  label: string;
  variant?: ControlVariant;
  /** Overrides the text color of `variant`. */
  color?: ColorToken;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, variant = 'muted', color, icon, style }: BadgeProps) {
  const { containerStyle, contentColor } = useControlColors(variant);
  const labelColor = color ?? contentColor;
  return (
    <View style={[styles.badge, containerStyle, style]}>
      {icon && <Icon icon={icon} size={ICON_SIZE} color={labelColor} filled />}
      <AppText
        variant="labelSmall"
        color={labelColor}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[4],
    minHeight: 18,
    maxWidth: '100%',
    paddingHorizontal: spacing[6],
    borderRadius: radii.extraSmall,
  },
  label: { flexShrink: 1 },
});
