import { useStore } from 'zustand';

import type { Artist } from '@/api/types';
import { indexById } from '@/core/collections/indexById';

import { useServices } from './useServices';

/** Returns the artist as saved with the member's purchases, without a request. */
export function usePurchasedArtist(artistId: string | undefined): Artist | undefined {
  return useStore(useServices().purchasesStore, ({ artists }) =>
    artistId === undefined ? undefined : indexById(artists).get(artistId),
  );
}
