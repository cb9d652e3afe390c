import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { artistSchema, catalogTrackSchema, productSchema } from '@/api/storedSchemas';
import type { Purchases } from '@/api/types';

import type { PersistedFields } from './persistence/createPersistence';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

interface CachedPurchases extends Purchases {
  etag?: string;
}

export type PurchasesState = CachedPurchases & SyncState;

export function createPurchasesStore() {
  return createStore<PurchasesState>(() => ({
    ...INITIAL_SYNC_STATE,
    products: [],
    tracks: [],
    artists: [],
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
  }),
  selectFields: ({ products, tracks, artists, etag }) => ({ products, tracks, artists, etag }),
};
