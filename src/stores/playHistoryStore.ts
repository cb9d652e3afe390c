import { createStore } from 'zustand/vanilla';

export interface PlayHistoryState {
  playCounts: ReadonlyMap<string, number>;
  recordPlay(trackId: string, playedAt: number): void;
}

export function getPlayCount(state: PlayHistoryState, trackId: string): number {
  return state.playCounts.get(trackId) ?? 0;
}

export function createPlayHistoryStore() {
  return createStore<PlayHistoryState>((set) => ({
    playCounts: new Map(),
    recordPlay: (trackId) =>
      set((state) => ({
        playCounts: new Map(state.playCounts).set(trackId, getPlayCount(state, trackId) + 1),
      })),
  }));
}
