export interface PlaylistEntry {
  /** Unique within the playlist, which can hold a track more than once. */
  id: number;
  trackId: string;
}

export interface Playlist {
  id: string;
  name: string;
  entries: readonly PlaylistEntry[];
  /** In milliseconds since the Unix epoch, as is `updatedAt`. */
  createdAt: number;
  updatedAt: number;
}
