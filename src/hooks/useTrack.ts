import { useStore } from 'zustand';

import type { Track } from '@/core/library/track';

import { useServices } from './useServices';

export function useTrack(trackId: string | undefined): Track | undefined {
  return useStore(useServices().libraryStore, (state) =>
    trackId === undefined ? undefined : state.tracksById.get(trackId),
  );
}
