import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { artistSchema, catalogTrackSchema, productSchema } from '@/api/storedSchemas';
import type { Purchases } from '@/api/types';

import type { PersistedFields } from './persistence/createPersistence';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

interface CachedPurchases extends Purchases {
  etag?: string;
  /** The ineligible products that an earlier list on this phone showed as eligible. */
  formerlyEligibleIds: string[];
}

export type PurchasesState = CachedPurchases & SyncState;

export function createPurchasesStore() {
  return createStore<PurchasesState>(() => ({
    ...INITIAL_SYNC_STATE,
    products: [],
    tracks: [],
    artists: [],
    formerlyEligibleIds: [],
  }));
}

export const persistedPurchases: PersistedFields<PurchasesState, CachedPurchases> = {
  key: 'purchases',
  version: 1,
  schema: z.object({
    products: z.array(productSchema),
    tracks: z.array(catalogTrackSchema),
    artists: z.array(artistSchema),
    etag: z.string().optional(),
    formerlyEligibleIds: z.array(z.string()),
  }),
  selectFields: ({ products, tracks, artists, etag, formerlyEligibleIds }) => ({
    products,
    tracks,
    artists,
    etag,
    formerlyEligibleIds,
  }),
};
