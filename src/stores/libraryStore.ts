import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { SORT_ORDERS, type SortOrder } from '@/core/library/sortOrder';
import { hasLocalFile, isVideoClip, type StoreTrack, type Track } from '@/core/library/track';
import { getAudioTracks, type TrackSources } from '@/core/library/trackSources';

import type { PersistedFields } from './persistence/createPersistence';

const savedLibrarySchema = z.object({
  musicPermission: z.enum(['undetermined', 'granted', 'denied', 'blocked']),
  sortOrders: z.record(z.enum(['songs', 'albums', 'artists']), z.enum(SORT_ORDERS)),
});

type SavedLibraryFields = z.infer<typeof savedLibrarySchema>;

export type LibraryTab = keyof SavedLibraryFields['sortOrders'];

export interface LibraryState extends SavedLibraryFields {
  /** The downloads were scanned and the device was queried. */
  isLoaded: boolean;
  /** `pending` at launch and after the user grants access; a rescan does not set it. */
  deviceQueryStatus: 'pending' | 'succeeded' | 'failed';
  sources: TrackSources;
  /** Every known track, including video clips and purchases that are not downloaded. */
  tracksById: ReadonlyMap<string, Track>;
  /** The audio on this phone, playable or locked, in no particular order. */
  songs: Track[];
  /** Changes no state when the tracks are the same objects as before. */
  updateSources(changes: Partial<TrackSources>): void;
  /** Does for one product what `updateSources` does, without indexing the other tracks again. */
  updateProductTracks(productId: string, tracks: StoreTrack[]): void;
  setSortOrder(tab: LibraryTab, sortOrder: SortOrder): void;
}

function applySourceChanges(state: LibraryState, changes: Partial<TrackSources>) {
  function reuseIfUnchanged<Tracks extends readonly Track[]>(current: Tracks, next = current) {
    const isUnchanged =
      next === current ||
      (next.length === current.length &&
        next.every((track) => state.tracksById.get(track.id) === track));
    return isUnchanged ? current : next;
  }

  const previous = state.sources;
  const deviceTracks = reuseIfUnchanged(previous.deviceTracks, changes.deviceTracks);
  const storeTracks = reuseIfUnchanged(previous.storeTracks, changes.storeTracks);
  if (deviceTracks === previous.deviceTracks && storeTracks === previous.storeTracks) return state;

  const sources = { deviceTracks, storeTracks };
  const tracksById = new Map<string, Track>();
  for (const track of [...storeTracks, ...deviceTracks]) tracksById.set(track.id, track);
  const songs = reuseIfUnchanged(state.songs, getAudioTracks(sources).filter(hasLocalFile));
  return { sources, tracksById, songs };
}

function applyProductChange(state: LibraryState, productId: string, tracks: StoreTrack[]) {
  const { deviceTracks, storeTracks } = state.sources;
  const previousTracks = storeTracks.filter((track) => track.productId === productId);
  if (shallow(previousTracks, tracks)) return state;

  const tracksById = new Map(state.tracksById);
  previousTracks.forEach((track) => tracksById.delete(track.id));
  tracks.forEach((track) => tracksById.set(track.id, track));

  const isUnaffected = (track: Track) => track.source !== 'store' || track.productId !== productId;
  const productSongs = tracks.filter((track) => hasLocalFile(track) && !isVideoClip(track));
  return {
    tracksById,
    sources: { deviceTracks, storeTracks: storeTracks.filter(isUnaffected).concat(tracks) },
    songs: state.songs.filter(isUnaffected).concat(productSongs),
  };
}

export function createLibraryStore() {
  return createStore<LibraryState>((set) => ({
    isLoaded: false,
    deviceQueryStatus: 'pending',
    musicPermission: 'undetermined',
    sortOrders: { songs: 'title', albums: 'title', artists: 'artist' },
    sources: { deviceTracks: [], storeTracks: [] },
    tracksById: new Map(),
    songs: [],
    updateSources: (changes) => set((state) => applySourceChanges(state, changes)),
    updateProductTracks: (productId, tracks) =>
      set((state) => applyProductChange(state, productId, tracks)),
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
