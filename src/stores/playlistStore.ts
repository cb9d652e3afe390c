import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { trackEntrySchema } from '@/core/library/trackEntry';
import { appendTracks, type EntriesEdit } from '@/core/playlists/entryEdits';
import type { Playlist } from '@/core/playlists/playlist';
import { parseName } from '@/core/playlists/playlistName';

import type { PersistedRecords } from './persistence/createPersistence';

type PlaylistsById = ReadonlyMap<string, Playlist>;

/** An invalid `name` throws a RangeError. A change to a deleted playlist is ignored. */
interface PlaylistState {
  isLoaded: boolean;
  /** The storage refused to read the playlists or the play history. */
  hasLoadFailed: boolean;
  playlists: PlaylistsById;
  createPlaylist(name: string, trackIds?: readonly string[]): Playlist;
  renamePlaylist(playlistId: string, name: string): void;
  editEntries(playlistId: string, edit: EntriesEdit): void;
  deletePlaylist(playlistId: string): void;
}

export function createPlaylistStore() {
  return createStore<PlaylistState>((set, get) => {
    function putPlaylist(playlist: Playlist): Playlist {
      set({ playlists: new Map(get().playlists).set(playlist.id, playlist) });
      return playlist;
    }

    function updatePlaylist(id: string, getChanges: (playlist: Playlist) => Partial<Playlist>) {
      const playlist = get().playlists.get(id);
      if (playlist) putPlaylist({ ...playlist, ...getChanges(playlist), updatedAt: Date.now() });
    }

    return {
      isLoaded: false,
      hasLoadFailed: false,
      playlists: new Map(),

      createPlaylist(name, trackIds = []) {
        const now = Date.now();
        return putPlaylist({
          id: nanoid(),
          name: parseName(name),
          entries: appendTracks([], trackIds),
          createdAt: now,
          updatedAt: now,
        });
      },

      renamePlaylist: (id, name) => updatePlaylist(id, () => ({ name: parseName(name) })),
      editEntries: (id, edit) => updatePlaylist(id, ({ entries }) => ({ entries: edit(entries) })),

      deletePlaylist(id) {
        const playlists = new Map(get().playlists);
        playlists.delete(id);
        set({ playlists });
      },
    };
  });
}

const sortPlaylists = memoizeByReference((playlists: PlaylistsById) =>
  [...playlists.values()].sort((first, second) => second.updatedAt - first.updatedAt),
);

/** The playlist that was changed last comes first. */
export function selectSortedPlaylists(state: PlaylistState): readonly Playlist[] {
  return sortPlaylists(state.playlists);
}

export const persistedPlaylists: PersistedRecords<PlaylistState, Playlist> = {
  keyPrefix: 'playlists/',
  version: 1,
  schema: z.object({
    id: z.string(),
    name: z.string(),
    entries: z.array(trackEntrySchema),
    createdAt: z.number(),
    updatedAt: z.number(),
  }),
  selectRecords: (state) => state.playlists,
  // Keeps a playlist that was created during the load.
  restoreRecords: (savedPlaylists, { playlists }) => ({
    playlists: new Map([...savedPlaylists, ...playlists]),
    isLoaded: true,
  }),
};
