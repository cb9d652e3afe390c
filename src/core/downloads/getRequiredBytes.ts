// Playback keeps decrypted copies of the current and the next track.
const DECRYPTED_FILE_COUNT = 2;
// Covers, lyrics, playlists and settings must still be writable.
const MIN_FREE_BYTES = 50_000_000;

/** Returns the free space that downloading `downloadBytes` requires. */
export function getRequiredBytes(downloadBytes: number, largestFileBytes: number): number {
  return downloadBytes + DECRYPTED_FILE_COUNT * largestFileBytes + MIN_FREE_BYTES;
}
