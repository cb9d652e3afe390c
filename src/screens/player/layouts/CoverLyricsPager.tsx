import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { useServices } from '@/hooks/useServices';

const ROUTES: { key: 'cover' | 'lyrics' }[] = [{ key: 'cover' }, { key: 'lyrics' }];

interface CoverLyricsPagerProps {
  showsLyrics: boolean;
  width: number;
  cover: ReactNode;
  lyrics: ReactNode;
}

export function CoverLyricsPager({ showsLyrics, width, ...pages }: CoverLyricsPagerProps) {
  const { playerViewStore } = useServices();
  const isMotionReduced = useReducedMotion();

  function handleIndexChange(index: number) {
    const { playerView, setPlayerView } = playerViewStore.getState();
    // A swipe can settle after the user has closed the player or opened karaoke mode.
    const isPagerActive = ROUTES.some(({ key }) => key === playerView);
    if (isPagerActive) setPlayerView(index === 0 ? 'cover' : 'lyrics');
  }

  return (
    <TabView
      navigationState={{ index: showsLyrics ? 1 : 0, routes: ROUTES }}
      initialLayout={{ width }}
      lazy
      animationEnabled={!isMotionReduced}
      overScrollMode="never"
      // On Android, any scroll event of the pager would dismiss the keyboard of a sheet above it.
      keyboardDismissMode="none"
      renderTabBar={() => null}
      renderScene={({ route }) => pages[route.key]}
      onIndexChange={handleIndexChange}
    />
  );
}
