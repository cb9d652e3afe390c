import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { artistSchema, productSchema } from '@/api/storedSchemas';
import type { Artist, ArtistDetail } from '@/api/types';
import { memoizeByReference } from '@/core/collections/memoizeByReference';

import type { PersistedFields } from './persistence/createPersistence';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

export const MAX_SAVED_DETAIL_COUNT = 50;

interface CachedArtists {
  /** As confirmed by the server. */
  followedArtistIds: string[];
  /** As of the last refresh, so it trails `followedArtistIds` after a change. */
  followedArtists: Artist[];
  /** Most recently fetched first. */
  details: ArtistDetail[];
}

export interface FollowChange {
  artistId: string;
  isFollowed: boolean;
}

interface ArtistsState extends CachedArtists, SyncState {
  /** Each artist's latest change that the server has not answered, by artist id. */
  pendingChanges: ReadonlyMap<string, FollowChange>;
  /** Increases whenever a pending change ends, as the server's feed may then differ. */
  settledChangeCount: number;
  beginChange(change: FollowChange): void;
  confirmChange(change: FollowChange): void;
  /** Ends the pending change, which rolls it back unless it was confirmed. */
  settleChange(change: FollowChange): void;
  saveDetail(detail: ArtistDetail): void;
}

export function createArtistsStore() {
  return createStore<ArtistsState>((set, get) => ({
    ...INITIAL_SYNC_STATE,
    followedArtistIds: [],
    followedArtists: [],
    details: [],
    pendingChanges: new Map(),
    settledChangeCount: 0,

    beginChange(change) {
      set({ pendingChanges: new Map(get().pendingChanges).set(change.artistId, change) });
    },

    confirmChange({ artistId, isFollowed }) {
      const otherIds = get().followedArtistIds.filter((id) => id !== artistId);
      set({ followedArtistIds: isFollowed ? [...otherIds, artistId] : otherIds });
    },

    settleChange({ artistId }) {
      const pendingChanges = new Map(get().pendingChanges);
      pendingChanges.delete(artistId);
      set({ pendingChanges, settledChangeCount: get().settledChangeCount + 1 });
    },

    saveDetail(detail) {
      const otherDetails = get().details.filter(({ id }) => id !== detail.id);
      set({ details: [detail, ...otherDetails].slice(0, MAX_SAVED_DETAIL_COUNT) });
    },
  }));
}

const convertToSet = memoizeByReference((ids: string[]) => new Set(ids));

/** The state to display. The `followed` field of a saved artist can be out of date. */
export function selectIsFollowed(state: ArtistsState, artistId: string): boolean {
  const pendingChange = state.pendingChanges.get(artistId);
  return pendingChange?.isFollowed ?? convertToSet(state.followedArtistIds).has(artistId);
}

export function selectFollowedArtists(state: ArtistsState): Artist[] {
  return state.followedArtists.filter(({ id }) => selectIsFollowed(state, id));
}

export function selectFollowsAnyArtist(state: ArtistsState): boolean {
  const artistIds = [...state.pendingChanges.keys(), ...state.followedArtistIds];
  return artistIds.some((id) => selectIsFollowed(state, id));
}

const releaseSchema = productSchema.pick({
  id: true,
  type: true,
  title: true,
  releaseDate: true,
  coverUrl: true,
  coverThumbnailUrl: true,
  storeUrl: true,
});

export const persistedArtists: PersistedFields<ArtistsState, CachedArtists> = {
  key: 'artists',
  version: 1,
  schema: z.object({
    followedArtistIds: z.array(z.string()),
    followedArtists: z.array(artistSchema),
    details: z.array(artistSchema.extend({ latestReleases: z.array(releaseSchema) })),
  }),
  selectFields: ({ followedArtistIds, followedArtists, details }) => ({
    followedArtistIds,
    followedArtists,
    details,
  }),
};
