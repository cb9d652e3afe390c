import { createStore } from 'zustand/vanilla';

/** What the full-screen player shows. It is an overlay above the navigator, not a route. */
export type PlayerView = 'closed' | 'cover' | 'lyrics' | 'karaoke';

type PlayerSheet = { kind: 'queue' } | { kind: 'addToPlaylist'; trackIds: string[] };

interface PlayerViewState {
  playerView: PlayerView;
  playerSheet: PlayerSheet | undefined;
  /** Also closes the sheet. */
  setPlayerView(playerView: PlayerView): void;
  setPlayerSheet(playerSheet: PlayerSheet | undefined): void;
}

export function createPlayerViewStore() {
  return createStore<PlayerViewState>((set) => ({
    playerView: 'closed',
    playerSheet: undefined,
    setPlayerView: (playerView) => set({ playerView, playerSheet: undefined }),
    setPlayerSheet: (playerSheet) => set({ playerSheet }),
  }));
}

export function selectIsPlayerOpen(state: PlayerViewState): boolean {
  return state.playerView !== 'closed';
}
