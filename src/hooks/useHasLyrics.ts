import { useStore } from 'zustand';

import { useServices } from './useServices';

/** True once the current track's lyrics, synced or not, have loaded. */
export function useHasLyrics(): boolean {
  return useStore(useServices().lyricsStore, (state) => state.timeline.lines.length > 0);
}
