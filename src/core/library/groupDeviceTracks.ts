import { groupByKey, type NonEmptyArray } from '@/core/collections/groupByKey';

import { getNameKey } from './getNameKey';
import type { DeviceTrack } from './track';
import { UNKNOWN_ALBUM_TITLE } from './unknownTags';

const MIN_COMPILATION_TRACK_COUNT = 4;
const MIN_COMPILATION_ARTIST_COUNT = 4;
const MAX_COMPILATION_TRACKS_PER_ARTIST = 2;
const DISC_DIRECTORY_AND_FILE_NAME_PATTERN = /(\/(cd|dis[ck])\s*\d+)?\/[^/]*$/i;

type TrackGroup = NonEmptyArray<DeviceTrack>;

function getAlbumArtistKey(track: DeviceTrack): string {
  return getNameKey(track.albumArtistName ?? track.artistName);
}

function getAlbumDirectory({ filePath }: DeviceTrack) {
  return filePath?.replace(DISC_DIRECTORY_AND_FILE_NAME_PATTERN, '');
}

function getAlbumArtistTagOrDirectory(track: DeviceTrack) {
  if (track.albumArtistName !== undefined) return getNameKey(track.albumArtistName);
  return getAlbumDirectory(track);
}

function splitTracks(tracks: readonly DeviceTrack[], getKey: (track: DeviceTrack) => unknown) {
  return [...groupByKey(tracks, getKey).values()];
}

function countDistinct(tracks: DeviceTrack[], getKey: (track: DeviceTrack) => string): number {
  return new Set(tracks.map(getKey)).size;
}

function hasConflictingTags(tracks: DeviceTrack[]): boolean {
  const taggedTracks = tracks.filter((track) => track.albumArtistName !== undefined);
  const numberedTracks = tracks.filter((track) => track.trackNumber > 0);
  const positionCount = countDistinct(
    numberedTracks,
    (track) => `${track.discNumber}/${track.trackNumber}`,
  );
  return (
    countDistinct(taggedTracks, getAlbumArtistKey) > 1 || positionCount < numberedTracks.length
  );
}

function isNumberedWithoutGaps(discTracks: DeviceTrack[]): boolean {
  return discTracks.every(({ trackNumber }) => trackNumber > 0 && trackNumber <= discTracks.length);
}

function spansDirectories(discTracks: DeviceTrack[]): boolean {
  return splitTracks(discTracks, getAlbumDirectory).length > 1;
}

/** Decides whether tracks with the same album title belong together. */
function isOneAlbum(tracks: TrackGroup): boolean {
  const artistCount = countDistinct(tracks, getAlbumArtistKey);
  if (artistCount === 1) return true;
  if (tracks.length < MIN_COMPILATION_TRACK_COUNT) return false;
  if (tracks[0].albumTitle === UNKNOWN_ALBUM_TITLE || hasConflictingTags(tracks)) return false;

  const discs = splitTracks(tracks, (track) => track.discNumber);
  const hasNoGaps = discs.every(isNumberedWithoutGaps);
  const hasManyArtists = artistCount >= MIN_COMPILATION_ARTIST_COUNT;
  // Separate directories suggest separate albums, but some tools file a compilation by artist.
  if (discs.some(spansDirectories)) return hasNoGaps && hasManyArtists;
  const hasFewTracksPerArtist = tracks.length <= artistCount * MAX_COMPILATION_TRACKS_PER_ARTIST;
  return hasNoGaps || (hasManyArtists && hasFewTracksPerArtist);
}

function splitUnlessOneAlbum(tracks: TrackGroup, getKey: (track: DeviceTrack) => unknown) {
  return isOneAlbum(tracks) ? [tracks] : splitTracks(tracks, getKey);
}

/** Returns the tracks of each album. Device tracks have no album id, so their tags decide. */
export function groupDeviceTracks(tracks: readonly DeviceTrack[]): TrackGroup[] {
  return splitTracks(tracks, (track) => getNameKey(track.albumTitle))
    .flatMap((group) => splitUnlessOneAlbum(group, getAlbumArtistTagOrDirectory))
    .flatMap((group) => splitUnlessOneAlbum(group, getAlbumArtistKey));
}

/** Joins every key that `groupDeviceTracks` splits by, so equal keys are in the same album. */
export function getDeviceAlbumKey(track: DeviceTrack): string {
  const titleKey = getNameKey(track.albumTitle);
  return [titleKey, getAlbumArtistKey(track), getAlbumArtistTagOrDirectory(track)].join(' ');
}
