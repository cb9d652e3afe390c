import type { NewsItem } from '@/api/types';
import { Artwork } from '@/components/ui/Artwork';

const THUMBNAIL_SIZE = 64;

/** Square for a release, round for other news. */
export function NewsThumbnail({ item }: { item: NewsItem }) {
  const radius = item.kind === 'release' ? 'medium' : 'full';
  return <Artwork uri={item.imageThumbnailUrl} size={THUMBNAIL_SIZE} radius={radius} />;
}
