import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SORT_ORDERS, type SortOrder } from '@/core/library/sortOrder';
import type { StoreTrack } from '@/core/library/track';
import {
  EMPTY_TRACK_COLLECTION,
  replaceProductTracks,
  replaceSources,
  type TrackCollection,
} from '@/core/library/trackCollection';
import type { TrackSources } from '@/core/library/trackSources';

import type { PersistedFields } from './persistence/createPersistence';

const savedLibrarySchema = z.object({
  musicPermission: z.enum(['undetermined', 'granted', 'denied', 'blocked']),
  sortOrders: z.record(z.enum(['songs', 'albums', 'artists']), z.enum(SORT_ORDERS)),
});

type SavedLibraryFields = z.infer<typeof savedLibrarySchema>;

export type LibraryTab = keyof SavedLibraryFields['sortOrders'];

export interface LibraryState extends SavedLibraryFields, TrackCollection {
  /** The downloads were scanned and the device was queried. */
  isLoaded: boolean;
  /** `pending` at launch and after the user grants access; a rescan does not set it. */
  deviceQueryStatus: 'pending' | 'succeeded' | 'failed';
  /** Changes no state when the tracks are the same objects as before. */
  updateSources(changes: Partial<TrackSources>): void;
  updateProductTracks(productId: string, tracks: StoreTrack[]): void;
  setSortOrder(tab: LibraryTab, sortOrder: SortOrder): void;
}

export function createLibraryStore() {
  return createStore<LibraryState>((set) => ({
    isLoaded: false,
    deviceQueryStatus: 'pending',
    musicPermission: 'undetermined',
    sortOrders: { songs: 'title', albums: 'title', artists: 'artist' },
    ...EMPTY_TRACK_COLLECTION,
    updateSources: (changes) => set((state) => replaceSources(state, changes)),
    updateProductTracks: (productId, tracks) =>
      set((state) => replaceProductTracks(state, productId, tracks)),
    setSortOrder: (tab, sortOrder) =>
      set(({ sortOrders }) => ({ sortOrders: { ...sortOrders, [tab]: sortOrder } })),
  }));
}

export const persistedLibrary: PersistedFields<LibraryState, SavedLibraryFields> = {
  key: 'library',
  version: 1,
  schema: savedLibrarySchema,
  selectFields: ({ musicPermission, sortOrders }) => ({ musicPermission, sortOrders }),
};
