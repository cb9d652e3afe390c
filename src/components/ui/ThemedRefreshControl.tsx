import type { RefreshControlProps } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';
import { useTheme } from '@/theme/useTheme';

/** Forwards every prop: on Android, ScrollView passes itself to this element as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { RefreshControl } = usePlatform().components;
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.contentSecondary}
      colors={[colors.progressIndicator]}
      progressBackgroundColor={colors.containerElevated}
      {...props}
    />
  );
}
