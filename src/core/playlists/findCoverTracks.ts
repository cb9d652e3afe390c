import { getAlbumId } from '@/core/library/albums';
import type { Track } from '@/core/library/track';

const MAX_COVER_COUNT = 4;

/** Returns the first track of each of the first four albums that have a cover. */
export function findCoverTracks(tracks: readonly Track[]): Track[] {
  const tracksByAlbumId = new Map<string, Track>();
  for (const track of tracks) {
    if (tracksByAlbumId.size === MAX_COVER_COUNT) break;
    if (!track.thumbnailUri) continue;
    const albumId = getAlbumId(track);
    if (!tracksByAlbumId.has(albumId)) tracksByAlbumId.set(albumId, track);
  }
  return [...tracksByAlbumId.values()];
}
