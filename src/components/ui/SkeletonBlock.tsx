import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import type { RadiusToken } from '@/theme/dimensions';
import { useTheme } from '@/theme/useTheme';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: DimensionValue;
  radius?: RadiusToken;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** A static placeholder shape; the enclosing `SkeletonGroup` animates it. */
export function SkeletonBlock({
  width,
  height,
  radius = 'full',
  color = 'containerHigh',
  style,
}: SkeletonBlockProps) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors[color] },
        style,
      ]}
    />
  );
}
