import { useStore } from 'zustand';

import type { Track } from '@/core/library/track';
import { selectCurrentTrackId } from '@/stores/queueStore';

import { useServices } from './useServices';
import { useTrack } from './useTrack';

export function useCurrentTrack(): Track | undefined {
  return useTrack(useStore(useServices().queueStore, selectCurrentTrackId));
}
