import { formatCount } from './formatCount';
import { formatTotalDuration } from './formatDuration';

/** "14 songs · 58 min". */
export function formatTrackSummary(tracks: readonly { durationMs: number }[]): string {
  const songCount = formatCount(tracks.length, 'song');
  const durationMs = tracks.reduce((sum, track) => sum + track.durationMs, 0);
  return durationMs > 0 ? `${songCount} · ${formatTotalDuration(durationMs)}` : songCount;
}
