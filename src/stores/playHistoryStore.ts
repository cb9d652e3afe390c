import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  addPlay,
  type Play,
  type PlayHistory,
  type PlayRecord,
} from '@/core/playlists/playHistory';

import type { PersistedRecords } from './persistence/createPersistence';

interface PlayHistoryState {
  isLoaded: boolean;
  history: PlayHistory;
  /** The plays recorded while the saved history was loading. */
  pendingPlays: readonly Play[];
  recordPlay(trackId: string, playedAt: number): void;
  finishLoading(): void;
}

export function createPlayHistoryStore() {
  return createStore<PlayHistoryState>((set, get) => ({
    isLoaded: false,
    history: new Map(),
    pendingPlays: [],

    recordPlay(trackId, playedAt) {
      const { isLoaded, history, pendingPlays } = get();
      const play = { trackId, playedAt };
      if (isLoaded) set({ history: addPlay(history, play) });
      else set({ pendingPlays: [...pendingPlays, play] });
    },

    finishLoading() {
      const { history, pendingPlays } = get();
      set({ isLoaded: true, history: pendingPlays.reduce(addPlay, history), pendingPlays: [] });
    },
  }));
}

export const persistedPlayHistory: PersistedRecords<PlayHistoryState, readonly PlayRecord[]> = {
  keyPrefix: 'playHistory/',
  version: 1,
  schema: z.array(
    z.object({ trackId: z.string(), playCount: z.number(), lastPlayedAt: z.number() }),
  ),
  selectRecords: (state) => state.history,
  restoreRecords: (history) => ({ history }),
};
