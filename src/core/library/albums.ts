import { groupByKey, type NonEmptyArray } from '@/core/collections/groupByKey';
import { memoizeByReference } from '@/core/collections/memoizeByReference';

import { getNameKey } from './getNameKey';
import { getDeviceAlbumKey, groupDeviceTracks } from './groupDeviceTracks';
import { hasLocalFile, isVideoClip, type DeviceTrack, type StoreTrack, type Track } from './track';
import type { TrackSources } from './trackSources';

const VARIOUS_ARTISTS_NAME = 'Various artists';

export interface Album {
  id: string;
  title: string;
  phoneticTitle?: string;
  artistName: string;
  phoneticArtistName?: string;
  /** In disc and track order. A store album includes the tracks that are not downloaded. */
  tracks: Track[];
  /** Supplies the artwork, source and format: the first track on this phone, if there is one. */
  primaryTrack: Track;
  addedAt: number;
}

/** A store album's id is its product id. A device compilation has several ids, one per artist. */
export function getAlbumId(track: Track): string {
  return track.source === 'store' ? track.productId : `device:${getDeviceAlbumKey(track)}`;
}

function compareAlbumPositions(first: Track, second: Track): number {
  return first.discNumber - second.discNumber || first.trackNumber - second.trackNumber;
}

function getAlbumArtistName(tracks: Track[]): string {
  const taggedName = tracks.find((track) => track.albumArtistName)?.albumArtistName;
  if (taggedName) return taggedName;
  const artistGroups = [...groupByKey(tracks, (track) => getNameKey(track.artistName)).values()];
  const majorityGroup = artistGroups.find((group) => group.length > tracks.length / 2);
  return majorityGroup?.[0].artistName ?? VARIOUS_ARTISTS_NAME;
}

function createAlbum(tracks: NonEmptyArray<Track>): Album {
  tracks.sort(compareAlbumPositions);
  const primaryTrack = tracks.find(hasLocalFile) ?? tracks[0];
  const title = primaryTrack.albumTitle;
  const artistName = getAlbumArtistName(tracks);
  return {
    id: getAlbumId(primaryTrack),
    title,
    // The store has no phonetic album titles, so the title track supplies one.
    phoneticTitle: tracks.find((track) => track.title === title)?.phoneticTitle,
    artistName,
    phoneticArtistName: tracks.find((track) => track.artistName === artistName)?.phoneticArtistName,
    tracks,
    primaryTrack,
    addedAt: tracks.reduce((latestTime, track) => Math.max(latestTime, track.addedAt), 0),
  };
}

const getDeviceAlbums = memoizeByReference((tracks: readonly DeviceTrack[]) =>
  groupDeviceTracks(tracks).map(createAlbum),
);

const getStoreAlbums = memoizeByReference((tracks: readonly StoreTrack[]) => {
  const audioTracks = tracks.filter((track) => !isVideoClip(track));
  return [...groupByKey(audioTracks, getAlbumId).values()].map(createAlbum);
});

/** Includes the purchases that are not downloaded. */
export const getAllAlbums = memoizeByReference(({ deviceTracks, storeTracks }: TrackSources) =>
  getStoreAlbums(storeTracks).concat(getDeviceAlbums(deviceTracks)),
);

/** The albums with at least one track on this phone. */
export const getLocalAlbums = memoizeByReference((sources: TrackSources) =>
  getAllAlbums(sources).filter((album) => hasLocalFile(album.primaryTrack)),
);

export function findAlbum(sources: TrackSources, albumId: string): Album | undefined {
  return (
    getStoreAlbums(sources.storeTracks).find((album) => album.id === albumId) ??
    findDeviceAlbum(getDeviceAlbums(sources.deviceTracks), albumId)
  );
}

function findDeviceAlbum(albums: Album[], albumId: string): Album | undefined {
  return (
    albums.find((album) => album.id === albumId) ??
    albums.find((album) => album.tracks.some((track) => getAlbumId(track) === albumId))
  );
}
