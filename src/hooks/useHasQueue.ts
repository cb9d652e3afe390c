import { useStore } from 'zustand';

import { selectCurrentTrackId } from '@/stores/queueStore';

import { useServices } from './useServices';

/**
 * True while there is a queue to show, even when its current track is missing. A restored queue
 * counts only once its track is known or the library has loaded, so it never flashes as missing.
 */
export function useHasQueue(): boolean {
  const { queueStore, libraryStore } = useServices();
  const trackId = useStore(queueStore, selectCurrentTrackId);
  return useStore(
    libraryStore,
    (state) =>
      trackId !== undefined && (state.isLoaded || state.tracksById.get(trackId) !== undefined),
  );
}
