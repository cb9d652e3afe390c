import type { Album } from '@/core/library/albums';
import type { LibraryArtist } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import type { Playlist } from '@/core/playlists/playlist';

const MAX_PREVIEW_ROW_COUNT = 4;

export const SEARCH_CATEGORIES = [
  { value: 'songs', label: 'Songs' },
  { value: 'albums', label: 'Albums' },
  { value: 'artists', label: 'Artists' },
  { value: 'playlists', label: 'Playlists' },
] as const;

type SearchCategory = (typeof SEARCH_CATEGORIES)[number]['value'];

export type SearchFilter = SearchCategory | 'all';

export interface SearchResults {
  songs: readonly Track[];
  albums: readonly Album[];
  artists: readonly LibraryArtist[];
  playlists: readonly Playlist[];
}

export type SearchResultRow =
  | { type: 'header'; id: SearchCategory; title: string; hasMore: boolean }
  | { type: 'song'; id: string; item: Track }
  | { type: 'album'; id: string; item: Album }
  | { type: 'artist'; id: string; item: LibraryArtist }
  | { type: 'playlist'; id: string; item: Playlist };

function buildItemRows(results: SearchResults, category: SearchCategory, limit?: number) {
  function convertToRows<const Type, Item extends { id: string }>(
    type: Type,
    items: readonly Item[],
  ) {
    return items.slice(0, limit).map((item) => ({ type, id: item.id, item }));
  }

  switch (category) {
    case 'songs':
      return convertToRows('song', results.songs);
    case 'albums':
      return convertToRows('album', results.albums);
    case 'artists':
      return convertToRows('artist', results.artists);
    case 'playlists':
      return convertToRows('playlist', results.playlists);
  }
}

/** `all` previews each category that has results; any other filter lists its category in full. */
export function buildResultRows(results: SearchResults, filter: SearchFilter): SearchResultRow[] {
  if (filter !== 'all') return buildItemRows(results, filter);
  const categories = SEARCH_CATEGORIES.filter(({ value }) => results[value].length > 0);
  const limit = categories.length > 1 ? MAX_PREVIEW_ROW_COUNT : Infinity;
  return categories.flatMap<SearchResultRow>(({ value, label }) => [
    { type: 'header', id: value, title: label, hasMore: results[value].length > limit },
    ...buildItemRows(results, value, limit),
  ]);
}
