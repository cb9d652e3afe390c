import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { getVisibleKeys } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { HomeAppBar } from './HomeAppBar';
import { TileGrid } from './menu/TileGrid';
import { NewsCarousel } from './NewsCarousel';
import { renderTile } from './tiles/renderTile';
import { WelcomeCard } from './WelcomeCard';

export function HomeOverview() {
  const { authStore, menuStore } = useServices();
  const tiles = useStore(menuStore, (state) => state.tiles);
  const isFirstRun = useStore(authStore, (state) => state.member === undefined);

  return (
    <>
      <HomeAppBar isFirstRun={isFirstRun} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TileGrid tileKeys={getVisibleKeys(tiles)} renderTile={renderTile} fillsLastRow />
        {isFirstRun && <WelcomeCard />}
        <NewsCarousel />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing[4] },
});
