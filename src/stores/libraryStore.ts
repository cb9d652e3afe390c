import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SORT_ORDERS } from '@/core/library/sortOrder';
import { hasLocalFile, type Track } from '@/core/library/track';
import { getAudioTracks, type TrackSources } from '@/core/library/trackSources';

import type { PersistedFields } from './persistence/createPersistence';

const savedLibrarySchema = z.object({
  musicPermission: z.enum(['undetermined', 'granted', 'denied', 'blocked']),
  songSortOrder: z.enum(SORT_ORDERS),
  albumSortOrder: z.enum(SORT_ORDERS),
});

type SavedLibraryFields = z.infer<typeof savedLibrarySchema>;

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
}

function reuseIfUnchanged<Tracks extends readonly Track[]>(previous: Tracks, next = previous) {
  const isUnchanged =
    next === previous ||
    (next.length === previous.length && next.every((track, index) => track === previous[index]));
  return isUnchanged ? previous : next;
}

function applySourceChanges(state: LibraryState, changes: Partial<TrackSources>) {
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

export function createLibraryStore() {
  return createStore<LibraryState>((set) => ({
    isLoaded: false,
    deviceQueryStatus: 'pending',
    musicPermission: 'undetermined',
    songSortOrder: 'title',
    albumSortOrder: 'title',
    sources: { deviceTracks: [], storeTracks: [] },
    tracksById: new Map(),
    songs: [],
    updateSources: (changes) => set((state) => applySourceChanges(state, changes)),
  }));
}

export const persistedLibrary: PersistedFields<LibraryState, SavedLibraryFields> = {
  key: 'library',
  version: 1,
  schema: savedLibrarySchema,
  selectFields: ({ musicPermission, songSortOrder, albumSortOrder }) => ({
    musicPermission,
    songSortOrder,
    albumSortOrder,
  }),
};
