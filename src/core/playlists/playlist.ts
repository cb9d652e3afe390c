import type { TrackEntry } from '@/core/library/trackEntry';

export type PlaylistEntry = TrackEntry;

export interface Playlist {
  id: string;
  name: string;
  entries: readonly PlaylistEntry[];
  /** In milliseconds since the Unix epoch, as is `updatedAt`. */
  createdAt: number;
  updatedAt: number;
}
