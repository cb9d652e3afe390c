import type { Track } from '@/core/library/track';

/** `track` is undefined for a queue entry whose track the library no longer knows. */
export function getTrackTitle(track: Track | undefined): string {
  return track?.title ?? 'Unavailable track';
}
