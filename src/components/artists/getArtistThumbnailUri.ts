import type { Artist } from '@/api/types';

export function getArtistThumbnailUri(artist: Artist | undefined): string | undefined {
  return artist?.imageThumbnailUrl ?? artist?.latestCoverUrl;
}
