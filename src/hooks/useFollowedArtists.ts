import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Artist } from '@/api/types';
import { selectFollowedArtists } from '@/stores/artistsStore';

import { useServices } from './useServices';

export function useFollowedArtists(): Artist[] {
  return useStore(useServices().artistsStore, useShallow(selectFollowedArtists));
}
