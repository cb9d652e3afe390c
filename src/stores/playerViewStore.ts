import { createStore } from 'zustand/vanilla';

/** What the full-screen player shows. It is an overlay above the navigator, not a route. */
export type PlayerView = 'closed' | 'cover' | 'lyrics' | 'karaoke';

interface PlayerViewState {
  playerView: PlayerView;
  setPlayerView(playerView: PlayerView): void;
}

export function createPlayerViewStore() {
  return createStore<PlayerViewState>((set) => ({
    playerView: 'closed',
    setPlayerView: (playerView) => set({ playerView }),
  }));
}

export function selectIsPlayerOpen(state: PlayerViewState): boolean {
  return state.playerView !== 'closed';
}
