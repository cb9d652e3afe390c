import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { getVisibleKeys } from '@/core/menu/menuLayout';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { HomeAppBar } from './HomeAppBar';
import { LatestPurchasesCarousel } from './LatestPurchasesCarousel';
import { TileGrid } from './menu/TileGrid';
import { NewsCarousel } from './NewsCarousel';
import { RecentlyPlayedCarousel } from './RecentlyPlayedCarousel';
import { renderTile } from './tiles/renderTile';
import { WelcomeCard } from './WelcomeCard';

export function HomeOverview() {
  const { authStore, menuStore, playHistoryStore } = useServices();
  const tiles = useStore(menuStore, (state) => state.tiles);
  const isGuest = useStore(authStore, (state) => state.member === undefined);
  const hasNoPlays = useStore(
    playHistoryStore,
    ({ isLoaded, history }) => isLoaded && history.size === 0,
  );
  const isFirstRun = isGuest && hasNoPlays;
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <>
      <HomeAppBar isFirstRun={isFirstRun} />
      <ScrollableContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        <TileGrid tileKeys={getVisibleKeys(tiles)} renderTile={renderTile} fillsLastRow />
        {isFirstRun && <WelcomeCard />}
        {hasNoPlays ? <LatestPurchasesCarousel /> : <RecentlyPlayedCarousel />}
        <NewsCarousel />
      </ScrollableContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing[4] },
});
