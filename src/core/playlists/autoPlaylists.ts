import { millisecondsInDay } from 'date-fns/constants';

import { sortSongs } from '@/core/library/sorting';
import { hasLocalFile, type Track } from '@/core/library/track';
import type { TracksById } from '@/core/library/trackCollection';

import type { PlayHistory, PlayRecord } from './playHistory';
import { takeFirstSorted } from './takeFirstSorted';

export const AUTO_PLAYLIST_KINDS = ['recentlyAdded', 'mostPlayed', 'recentlyPlayed'] as const;
export const RECENTLY_ADDED_DAY_COUNT = 30;
const MAX_PLAYED_TRACK_COUNT = 50;

export type AutoPlaylistKind = (typeof AUTO_PLAYLIST_KINDS)[number];

function compareByRecency(first: PlayRecord, second: PlayRecord): number {
  return second.lastPlayedAt - first.lastPlayedAt;
}

function compareByPlayCount(first: PlayRecord, second: PlayRecord): number {
  return second.playCount - first.playCount || compareByRecency(first, second);
}

/** A track that has left this phone keeps its record, but is not ranked until it returns. */
function rankPlayedTracks(
  history: PlayHistory,
  tracksById: TracksById,
  compare: typeof compareByRecency,
): Track[] {
  const records = [...history.values()].flat().filter(({ trackId }) => {
    const track = tracksById.get(trackId);
    return track !== undefined && hasLocalFile(track);
  });
  return takeFirstSorted(records, MAX_PLAYED_TRACK_COUNT, compare).flatMap(
    ({ trackId }) => tracksById.get(trackId) ?? [],
  );
}

export function getMostPlayedTracks(history: PlayHistory, tracksById: TracksById): Track[] {
  return rankPlayedTracks(history, tracksById, compareByPlayCount);
}

export function getRecentlyPlayedTracks(history: PlayHistory, tracksById: TracksById): Track[] {
  return rankPlayedTracks(history, tracksById, compareByRecency);
}

export function getRecentlyAddedTracks(songs: readonly Track[], now: number): Track[] {
  const earliestAddedAt = now - RECENTLY_ADDED_DAY_COUNT * millisecondsInDay;
  const recentSongs = songs.filter((song) => song.addedAt >= earliestAddedAt);
  return sortSongs(recentSongs, 'dateAdded').items;
}
