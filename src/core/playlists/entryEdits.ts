import { createEntries } from '@/core/library/trackEntry';

import type { PlaylistEntry } from './playlist';

type Entries = readonly PlaylistEntry[];

export type EntriesEdit = (entries: Entries) => Entries;

export function getTrackIds(entries: Entries): string[] {
  return entries.map((entry) => entry.trackId);
}

/** Returns the `trackIds` that no entry holds yet. */
export function getNewTrackIds(entries: Entries, trackIds: readonly string[]): string[] {
  const existingTrackIds = new Set(getTrackIds(entries));
  return trackIds.filter((trackId) => !existingTrackIds.has(trackId));
}

export function appendTracks(entries: Entries, trackIds: readonly string[]): Entries {
  return entries.concat(createEntries(entries, trackIds));
}

export function insertTrack(entries: Entries, trackId: string, index: number): Entries {
  return entries.slice(0, index).concat(createEntries(entries, [trackId]), entries.slice(index));
}

/** Compares by reference, because a later entry can reuse the id of a removed one. */
export function removeEntries(entries: Entries, removedEntries: Entries): Entries {
  const removedEntrySet = new Set(removedEntries);
  return entries.filter((entry) => !removedEntrySet.has(entry));
}

export function moveEntry(entries: Entries, fromIndex: number, toIndex: number): Entries {
  const reorderedEntries = entries.slice();
  const movedEntries = reorderedEntries.splice(fromIndex, 1);
  reorderedEntries.splice(toIndex, 0, ...movedEntries);
  return reorderedEntries;
}

export function hasSameTrackOrder(first: Entries, second: Entries): boolean {
  return (
    first.length === second.length &&
    first.every((entry, index) => entry.trackId === second[index]?.trackId)
  );
}
