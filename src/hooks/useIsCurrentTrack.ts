import { useStore } from 'zustand';

import { selectCurrentTrackId } from '@/stores/queueStore';

import { useServices } from './useServices';

/** A track change renders only the two rows whose result changes. */
export function useIsCurrentTrack(trackId: string): boolean {
  return useStore(useServices().queueStore, (state) => selectCurrentTrackId(state) === trackId);
}
