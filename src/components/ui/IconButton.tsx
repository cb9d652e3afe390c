import type { LucideIcon } from 'lucide-react-native';
import {
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { radii, sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

import { hasContainer, useControlColors, type ControlVariant } from './controlColors';
import { getTouchTargetStyle } from './getTouchTargetStyle';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const CONTAINED_BUTTON_SIZE = 40;

interface IconButtonProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  variant?: ControlVariant;
  /** The visible diameter; the touch target is never smaller than `sizes.touchTarget`. */
  size?: number;
  iconSize?: number;
  iconFilled?: boolean;
  /** Overrides the icon color of `variant`. */
  color?: ColorToken;
  /** Replaces the icon with a spinner. The button stays pressable, e.g. to pause while buffering. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = hasContainer(variant) ? CONTAINED_BUTTON_SIZE : sizes.touchTarget,
  iconSize = size < sizes.touchTarget ? sizes.iconRow : sizes.iconBar,
  iconFilled,
  color,
  busy = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { containerStyle, contentColor } = useControlColors(variant);
  const iconColor = color ?? contentColor;
  const visibleSize = { width: size, height: size };

  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      aria-busy={busy}
      pressedScale={motion.scales.pressedRound}
      style={[getTouchTargetStyle(visibleSize), style]}
    >
      <View
        style={[
          styles.circle,
          visibleSize,
          containerStyle,
          pressableProps.disabled && styles.disabled,
        ]}
      >
        {busy ? (
          <Spinner color={iconColor} />
        ) : (
          <Icon icon={icon} size={iconSize} color={iconColor} filled={iconFilled} />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.38 },
});
