import { memoizeByText } from '@/core/collections/memoizeByText';
import { createSortKey, padNumber } from '@/core/text/createSortKey';

import type { Album } from './albums';
import type { LibraryArtist } from './artists';
import { createDateSorter, createNameSorter } from './sortedList';
import type { SortOrder } from './sortOrder';
import type { Track } from './track';

/** Sorts below every character, so that "Ann" and its albums come before "Ann Lee". */
const KEY_SEPARATOR = '\0';

const getNameSortKey = memoizeByText(createSortKey);

function getTitleSortKey(item: Track | Album): string {
  return createSortKey(item.phoneticTitle ?? item.title);
}

function getArtistSortKey(item: Track | Album): string {
  return getNameSortKey(item.phoneticArtistName ?? item.artistName);
}

const SONG_SORTERS = {
  title: createNameSorter<Track>(getTitleSortKey),
  artist: createNameSorter<Track>((track) =>
    [
      getArtistSortKey(track),
      getNameSortKey(track.albumTitle),
      padNumber(track.discNumber),
      padNumber(track.trackNumber),
    ].join(KEY_SEPARATOR),
  ),
  dateAdded: createDateSorter<Track>(),
};

const ALBUM_SORTERS = {
  title: createNameSorter<Album>(getTitleSortKey),
  artist: createNameSorter<Album>(
    (album) => getArtistSortKey(album) + KEY_SEPARATOR + getTitleSortKey(album),
  ),
  dateAdded: createDateSorter<Album>(),
};

const sortArtistsByDate = createDateSorter<LibraryArtist>();
const sortArtistsByName = createNameSorter<LibraryArtist>((artist) =>
  getNameSortKey(artist.phoneticName ?? artist.name),
);

export function sortSongs(songs: readonly Track[], sortOrder: SortOrder) {
  return SONG_SORTERS[sortOrder](songs);
}

export function sortAlbums(albums: readonly Album[], sortOrder: SortOrder) {
  return ALBUM_SORTERS[sortOrder](albums);
}

export function sortArtists(artists: readonly LibraryArtist[], sortOrder: SortOrder) {
  return sortOrder === 'dateAdded' ? sortArtistsByDate(artists) : sortArtistsByName(artists);
}
