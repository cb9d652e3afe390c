import { useStore } from 'zustand';

import { selectActiveLineIndex } from '@/stores/lyricsStore';

import { useServices } from './useServices';

/** The line that is being sung, if any. It renders the caller at each line: use it in a leaf. */
export function useCurrentLyricText(): string | undefined {
  return useStore(useServices().lyricsStore, (state) => {
    const lineIndex = selectActiveLineIndex(state);
    return lineIndex === undefined ? undefined : state.timeline.lines[lineIndex]?.text;
  });
}
