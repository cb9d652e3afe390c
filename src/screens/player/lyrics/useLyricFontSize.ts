import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

export function useLyricFontSize(): number {
  return useStore(useServices().settingsStore, (state) => state.lyricFontSize);
}
