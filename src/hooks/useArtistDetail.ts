import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ArtistDetail } from '@/api/types';
import { selectHasActiveSession } from '@/stores/authStore';
import { selectIsOffline } from '@/stores/environmentStore';

import { useServices } from './useServices';

/** Returns the saved copy at once, and refreshes it as soon as a request is possible. */
export function useArtistDetail(artistId: string | undefined): ArtistDetail | undefined {
  const { artistsService, artistsStore, authStore, environmentStore } = useServices();
  const hasActiveSession = useStore(authStore, selectHasActiveSession);
  const isOffline = useStore(environmentStore, selectIsOffline);
  const isCacheLoaded = useStore(artistsStore, (state) => state.isCacheLoaded);
  const canRefresh = hasActiveSession && isCacheLoaded && !isOffline;

  useEffect(() => {
    if (artistId && canRefresh) void artistsService.refreshDetail(artistId);
  }, [artistsService, artistId, canRefresh]);

  return useStore(artistsStore, ({ details }) => details.find(({ id }) => id === artistId));
}
