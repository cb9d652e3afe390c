import type { Track } from '@/core/library/track';

export const SOURCE_LABELS = { store: 'Store', device: 'This phone' };

export const AVAILABILITY_LABELS = {
  playable: undefined,
  locked: 'Sign in to play',
  notDownloaded: 'Not downloaded',
};

/** The accessibility label of a track row, or of an album whose primary track is `track`. */
export function describeItem(title: string, artistName: string, track: Track): string {
  return [title, artistName, SOURCE_LABELS[track.source], AVAILABILITY_LABELS[track.availability]]
    .filter(Boolean)
    .join(', ');
}

const SHOW_CATEGORY_LABELS = { tv: 'TV', ad: 'Ad', film: 'Film', anime: 'Anime' };

export function describeThemeSong(track: Track): string | undefined {
  if (track.source !== 'store' || !track.themeSong) return undefined;
  return `Theme from “${track.themeSong.title}” · ${SHOW_CATEGORY_LABELS[track.themeSong.category]}`;
}
