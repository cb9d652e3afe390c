import { getAllAlbums, type Album } from '@/core/library/albums';
import { getAllArtists, type LibraryArtist } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import { getAudioTracks, type TrackSources } from '@/core/library/trackSources';
import type { Playlist } from '@/core/playlists/playlist';

import { createSearchFunction } from './createSearchFunction';

/** Any query that is not blank builds the indexes. */
const WARM_UP_QUERY = '_';

function getShowTitle(track: Track): string | undefined {
  return track.source === 'store' ? track.themeSong?.title : undefined;
}

export const searchTracks = createSearchFunction((track: Track) => ({
  name: track.title,
  details: [
    track.phoneticTitle,
    track.artistName,
    track.phoneticArtistName,
    track.albumTitle,
    getShowTitle(track),
  ],
}));

const searchAlbums = createSearchFunction((album: Album) => ({
  name: album.title,
  details: [
    album.phoneticTitle,
    album.artistName,
    album.phoneticArtistName,
    getShowTitle(album.primaryTrack),
  ],
}));

const searchArtists = createSearchFunction((artist: LibraryArtist) => ({
  name: artist.name,
  details: [artist.phoneticName],
}));

const searchPlaylists = createSearchFunction(({ name }: Playlist) => ({ name }));

export function searchLibrary(
  sources: TrackSources,
  playlists: readonly Playlist[],
  query: string,
) {
  return {
    songs: searchTracks(getAudioTracks(sources), query),
    albums: searchAlbums(getAllAlbums(sources), query),
    artists: searchArtists(getAllArtists(sources), query),
    playlists: searchPlaylists(playlists, query),
  };
}

/** Takes the cost of indexing off the first keystroke. */
export function buildSearchIndexes(sources: TrackSources): void {
  searchLibrary(sources, [], WARM_UP_QUERY);
}
