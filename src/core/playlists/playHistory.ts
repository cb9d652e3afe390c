/** Part of the stored format: another count would assign tracks to other buckets. */
const BUCKET_COUNT = 61;
const HASH_MULTIPLIER = 31;

export interface PlayRecord {
  trackId: string;
  playCount: number;
  /** In milliseconds since the Unix epoch. */
  lastPlayedAt: number;
}

/** One record per played track, by bucket key. A play replaces only its track's bucket. */
export type PlayHistory = ReadonlyMap<string, readonly PlayRecord[]>;

export interface Play {
  trackId: string;
  playedAt: number;
}

function getBucketKey(trackId: string): string {
  let hash = 0;
  for (let index = 0; index < trackId.length; index++) {
    hash = (hash * HASH_MULTIPLIER + trackId.charCodeAt(index)) % BUCKET_COUNT;
  }
  return String(hash);
}

export function countPlays(history: PlayHistory, trackId: string): number {
  const bucket = history.get(getBucketKey(trackId));
  return bucket?.find((record) => record.trackId === trackId)?.playCount ?? 0;
}

export function addPlay(history: PlayHistory, { trackId, playedAt }: Play): PlayHistory {
  const bucketKey = getBucketKey(trackId);
  const otherRecords = history.get(bucketKey)?.filter((record) => record.trackId !== trackId) ?? [];
  const record = { trackId, playCount: countPlays(history, trackId) + 1, lastPlayedAt: playedAt };
  return new Map(history).set(bucketKey, [...otherRecords, record]);
}
