import { useStore } from 'zustand';

import type { TrackSources } from '@/core/library/trackSources';

import { useServices } from './useServices';
import { useValueWhileFocused } from './useValueWhileFocused';

/** The input of the album and artist groupings. It updates only while the screen is focused. */
export function useTrackSources(): TrackSources {
  return useValueWhileFocused(useStore(useServices().libraryStore, (state) => state.sources));
}
