import { z } from 'zod';

export const trackEntrySchema = z.object({
  /** Unique within its list, which can hold a track more than once. */
  id: z.int(),
  trackId: z.string(),
});

/** An entry of a playlist or of the queue. */
export type TrackEntry = z.infer<typeof trackEntrySchema>;

/** Returns one new entry per track, with ids that `existingEntries` does not use. */
export function createEntries(
  existingEntries: readonly TrackEntry[],
  trackIds: readonly string[],
): TrackEntry[] {
  const highestId = existingEntries.reduce((id, entry) => Math.max(id, entry.id), 0);
  return trackIds.map((trackId, index) => ({ id: highestId + 1 + index, trackId }));
}
