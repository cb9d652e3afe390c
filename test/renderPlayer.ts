import { Dimensions } from 'react-native';

import type { PlayerView } from '@/stores/playerViewStore';

import { DEVICE_SONGS, DEVICE_TRACK_IDS, playTracks } from './playback';
import { actAndFlush, renderApp } from './renderApp';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

type PlayerOptions = Parameters<typeof renderApp>[0] & {
  playerView?: PlayerView;
  trackIds?: string[];
  windowSize?: keyof typeof WINDOW_SIZES;
};

export function setWindowSize(windowSize: keyof typeof WINDOW_SIZES, { fontScale = 1 } = {}) {
  Dimensions.set({ window: { ...WINDOW_SIZES[windowSize], scale: 2, fontScale } });
}

/** Renders the app while it plays `trackIds`, by default "Song 1" to "Song 3" of the device. */
export function renderPlayer({
  playerView = 'cover',
  trackIds = DEVICE_TRACK_IDS,
  windowSize = 'phone',
  arrange,
  ...options
}: PlayerOptions = {}) {
  setWindowSize(windowSize);
  return renderApp({
    audioItems: DEVICE_SONGS,
    ...options,
    async arrange(app) {
      await arrange?.(app);
      await playTracks(app, trackIds);
      app.playerViewStore.getState().setPlayerView(playerView);
    },
  });
}

export function finishAnimations() {
  return actAndFlush(() => jest.advanceTimersByTimeAsync(500));
}
