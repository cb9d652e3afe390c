import type { Playlist } from '@/core/playlists/playlist';

import { usePlaylistContents } from './usePlaylistContents';

const NO_ENTRIES: Playlist['entries'] = [];

/** The list-size covers of the playlist's first four albums. */
export function usePlaylistArtworkUris(playlist: Playlist | undefined): string[] {
  return usePlaylistContents(playlist?.entries ?? NO_ENTRIES).thumbnailUris;
}
