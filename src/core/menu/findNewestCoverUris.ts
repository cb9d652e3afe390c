import type { Track } from '@/core/library/track';

function findNewestSong(
  songs: readonly Track[],
  excludedAlbumTitles: Set<string>,
): Track | undefined {
  let newestSong: Track | undefined;
  for (const song of songs) {
    const isNewer = !newestSong || song.addedAt > newestSong.addedAt;
    if (isNewer && song.thumbnailUri && !excludedAlbumTitles.has(song.albumTitle))
      newestSong = song;
  }
  return newestSong;
}

/** Returns the covers of the `count` newest albums, in `count` passes instead of a full sort. */
export function findNewestCoverUris(songs: readonly Track[], count: number): string[] {
  const albumTitles = new Set<string>();
  const coverUris: string[] = [];
  while (coverUris.length < count) {
    const song = findNewestSong(songs, albumTitles);
    if (!song?.thumbnailUri) break;
    albumTitles.add(song.albumTitle);
    coverUris.push(song.thumbnailUri);
  }
  return coverUris;
}
