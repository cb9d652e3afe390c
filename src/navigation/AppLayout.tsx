import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { useServices } from '@/hooks/useServices';
import { PlayerOverlay } from '@/screens/player/PlayerOverlay';
import { PlayerPane } from '@/screens/player/PlayerPane';
import { PlayerSheets } from '@/screens/player/PlayerSheets';
import { selectIsPlayerOpen } from '@/stores/playerViewStore';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTheme } from '@/theme/useTheme';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { MiniPlayerHost } from './MiniPlayerHost';
import type { TabParamList } from './routes';
import { Sidebar } from './Sidebar';
import { SnackbarHost } from './SnackbarHost';
import { useBottomBarsLayout } from './useBottomBarsLayout';

export interface ActiveRoute {
  stackRouteName: string;
  /** The tab below any pushed screens. */
  tabName: keyof TabParamList;
}

/** Arranges the parts that stay on screen across routes around the navigator. */
export function AppLayout({
  stackRouteName,
  tabName,
  children,
}: ActiveRoute & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { colorScheme } = useTheme();
  const { isTablet, hasPlayerPane } = useWindowLayout();
  const { coveredHeight } = useBottomBarsLayout(stackRouteName);
  const isPlayerOpen = useStore(useServices().playerViewStore, selectIsPlayerOpen);
  const isFullScreen = stackRouteName === 'Video';

  return (
    <View style={styles.container}>
      <SheetProvider>
        <View collapsable={false} aria-hidden={isPlayerOpen} style={styles.columns}>
          {isTablet && !isFullScreen && <Sidebar selectedTabName={tabName} />}
          <View style={layoutStyles.fill}>
            {children}
            <MiniPlayerHost stackRouteName={stackRouteName} />
          </View>
          {hasPlayerPane && !isFullScreen && <PlayerPane />}
        </View>
        <PlayerOverlay />
        <PlayerSheets />
      </SheetProvider>
      <ThemeProvider colorScheme={isPlayerOpen || isFullScreen ? 'dark' : colorScheme}>
        <SnackbarHost bottomOffset={isPlayerOpen ? insets.bottom + spacing[8] : coveredHeight} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
});
