import type { Track } from '@/core/library/track';

export function useCurrentTrack(): Track | undefined {
  return undefined;
}
