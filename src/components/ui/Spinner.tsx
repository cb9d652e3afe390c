import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'progressIndicator', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}
