import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { sizes } from '@/theme/dimensions';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  filled?: boolean;
}

/** Decorative: the control or text around an icon carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = sizes.iconRow,
  color = 'contentPrimary',
  filled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Glyph size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}
