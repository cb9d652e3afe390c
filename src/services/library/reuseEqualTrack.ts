import isEqual from 'fast-deep-equal';

import type { Track } from '@/core/library/track';
import type { LibraryState } from '@/stores/libraryStore';

function isEqualTrack<Kind extends Track>(
  candidate: Track | undefined,
  track: Kind,
): candidate is Kind {
  // At launch and at sign-out, every download's availability changes.
  return candidate?.availability === track.availability && isEqual(candidate, track);
}

/** Returns the library's object for an unchanged track: keys and rows are cached by identity. */
export function reuseEqualTrack<Kind extends Track>(
  { tracksById }: LibraryState,
  track: Kind,
): Kind {
  const existingTrack = tracksById.get(track.id);
  return isEqualTrack(existingTrack, track) ? existingTrack : track;
}
