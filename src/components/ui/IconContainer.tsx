import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radii, sizes, type RadiusToken } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { useControlColors, type ControlVariant } from './controlColors';
import { Icon } from './Icon';

interface IconContainerProps {
  icon: LucideIcon;
  variant?: ControlVariant;
  size?: number;
  iconSize?: number;
  radius?: RadiusToken;
}

export function IconContainer({
  icon,
  variant = 'tonal',
  size = 32,
  iconSize = sizes.iconSmall,
  radius = 'medium',
}: IconContainerProps) {
  const { containerStyle, contentColor } = useControlColors(variant);
  const shapeStyle = { width: size, height: size, borderRadius: radii[radius] };
  return (
    <View style={[layoutStyles.centerChildren, shapeStyle, containerStyle]}>
      <Icon icon={icon} size={iconSize} color={contentColor} />
    </View>
  );
}
