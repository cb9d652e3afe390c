import { isDeviceTrackId } from '@/core/library/deviceTrackId';
import type { StoreTrack, Track } from '@/core/library/track';
import type { TracksById } from '@/core/library/trackCollection';

import { getTrackIds } from './entryEdits';
import type { PlaylistEntry } from './playlist';

interface MissingTracks {
  /** The sources of the entries that cannot play. */
  sources: Set<Track['source']>;
  /** The purchases that have no file on this phone, each listed once. */
  notDownloadedTracks: StoreTrack[];
}

export function findMissingTracks(
  entries: readonly PlaylistEntry[],
  tracksById: TracksById,
): MissingTracks {
  const missingTracks: MissingTracks = { sources: new Set(), notDownloadedTracks: [] };
  for (const trackId of new Set(getTrackIds(entries))) {
    const track = tracksById.get(trackId);
    if (track?.availability === 'playable') continue;
    // Only its id tells the source of a track that the library does not know.
    missingTracks.sources.add(isDeviceTrackId(trackId) ? 'device' : 'store');
    if (track?.source === 'store' && track.availability === 'notDownloaded') {
      missingTracks.notDownloadedTracks.push(track);
    }
  }
  return missingTracks;
}
