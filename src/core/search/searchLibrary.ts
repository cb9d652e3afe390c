import type { Album } from '@/core/library/albums';
import type { LibraryArtist } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import type { Playlist } from '@/core/playlists/playlist';

import { createSearchFunction } from './createSearchFunction';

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

export const searchAlbums = createSearchFunction((album: Album) => ({
  name: album.title,
  details: [
    album.phoneticTitle,
    album.artistName,
    album.phoneticArtistName,
    getShowTitle(album.primaryTrack),
  ],
}));

export const searchArtists = createSearchFunction((artist: LibraryArtist) => ({
  name: artist.name,
  details: [artist.phoneticName],
}));

export const searchPlaylists = createSearchFunction(({ name }: Playlist) => ({ name }));
