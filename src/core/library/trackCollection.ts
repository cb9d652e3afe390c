import { indexById } from '@/core/collections/indexById';

import { hasLocalFile, isVideoClip, type StoreTrack, type Track } from './track';
import type { TrackSources } from './trackSources';

export type TracksById = Pick<ReadonlyMap<string, Track>, 'get'>;

export interface TrackCollection {
  /** The tracks of one product must be adjacent in `storeTracks`. */
  sources: TrackSources;
  /** Maps an id to its index in `storeTracks`, so replacing a track copies no large map. */
  storeTrackIndexes: ReadonlyMap<string, number>;
  /** Every known track, including video clips and purchases that are not downloaded. */
  tracksById: TracksById;
  /** The audio on this phone, playable or locked, in no particular order. */
  songs: Track[];
}

export const EMPTY_TRACK_COLLECTION: TrackCollection = {
  sources: { deviceTracks: [], storeTracks: [] },
  storeTrackIndexes: new Map(),
  tracksById: new Map(),
  songs: [],
};

function isSong(track: Track): boolean {
  return hasLocalFile(track) && !isVideoClip(track);
}

function createCollection(
  sources: TrackSources,
  storeTrackIndexes: ReadonlyMap<string, number>,
  songs: Track[],
): TrackCollection {
  const deviceTracksById = indexById(sources.deviceTracks);

  function getTrack(trackId: string): Track | undefined {
    const index = storeTrackIndexes.get(trackId);
    return index === undefined ? deviceTracksById.get(trackId) : sources.storeTracks[index];
  }

  return { sources, storeTrackIndexes, tracksById: { get: getTrack }, songs };
}

/** Returns `collection` itself when the tracks are the same objects as before. */
export function replaceSources(
  collection: TrackCollection,
  changes: Partial<TrackSources>,
): TrackCollection {
  function reuseIfUnchanged<Tracks extends readonly Track[]>(current: Tracks, next = current) {
    const isUnchanged =
      next === current ||
      (next.length === current.length &&
        next.every((track) => collection.tracksById.get(track.id) === track));
    return isUnchanged ? current : next;
  }

  const previous = collection.sources;
  const deviceTracks = reuseIfUnchanged(previous.deviceTracks, changes.deviceTracks);
  const storeTracks = reuseIfUnchanged(previous.storeTracks, changes.storeTracks);
  if (deviceTracks === previous.deviceTracks && storeTracks === previous.storeTracks) {
    return collection;
  }
  return createCollection(
    { deviceTracks, storeTracks },
    new Map(storeTracks.map((track, index) => [track.id, index])),
    reuseIfUnchanged(collection.songs, [...deviceTracks, ...storeTracks.filter(isSong)]),
  );
}

function haveSameIds(first: Track[], second: Track[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

/** Returns the songs of `tracks` that differ from the track at the same index of `otherTracks`. */
function findChangedSongs(tracks: Track[], otherTracks: Track[]): Track[] {
  return tracks.filter((track, index) => track !== otherTracks[index] && isSong(track));
}

/** Does for one product what `replaceSources` does, without indexing the other tracks again. */
export function replaceProductTracks(
  collection: TrackCollection,
  productId: string,
  tracks: StoreTrack[],
): TrackCollection {
  const { sources, storeTrackIndexes, songs } = collection;
  const previousTracks = sources.storeTracks.filter((track) => track.productId === productId);
  const storeTracks = sources.storeTracks.slice();
  const startIndex = previousTracks[0]
    ? storeTracks.indexOf(previousTracks[0])
    : storeTracks.length;
  storeTracks.splice(startIndex, previousTracks.length, ...tracks);
  if (!haveSameIds(previousTracks, tracks)) return replaceSources(collection, { storeTracks });
  if (tracks.every((track, index) => track === previousTracks[index])) return collection;

  const removedSongs = new Set(findChangedSongs(previousTracks, tracks));
  const keptSongs = removedSongs.size > 0 ? songs.filter((song) => !removedSongs.has(song)) : songs;
  return createCollection(
    { ...sources, storeTracks },
    storeTrackIndexes,
    keptSongs.concat(findChangedSongs(tracks, previousTracks)),
  );
}
