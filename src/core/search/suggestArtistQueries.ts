import { groupByKey } from '@/core/collections/groupByKey';
import { memoizeByReference } from '@/core/collections/memoizeByReference';
import { getNameKey } from '@/core/library/getNameKey';
import type { DeviceTrack } from '@/core/library/track';
import { UNKNOWN_ARTIST_NAME } from '@/core/library/unknownTags';

export const MAX_SUGGESTION_COUNT = 10;

const rankArtistNames = memoizeByReference((tracks: readonly DeviceTrack[]) =>
  [...groupByKey(tracks, (track) => getNameKey(track.artistName)).values()]
    .sort((first, second) => second.length - first.length)
    .map(([track]) => track.artistName),
);

/** Returns the names with the most `deviceTracks` that `listedArtists` lacks. */
export function suggestArtistQueries(
  deviceTracks: readonly DeviceTrack[],
  listedArtists: readonly { name: string }[],
): string[] {
  const listedKeys = new Set(listedArtists.map(({ name }) => getNameKey(name)));
  return rankArtistNames(deviceTracks)
    .filter((name) => name !== UNKNOWN_ARTIST_NAME && !listedKeys.has(getNameKey(name)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
