import type { NewsItem } from '@/api/types';
import { Artwork } from '@/components/ui/Artwork';

/** Square for a release, round for other news. */
export function NewsThumbnail({ item, size }: { item: NewsItem; size: number }) {
  const radius = item.kind === 'release' ? 'medium' : 'full';
  return <Artwork uri={item.imageThumbnailUrl} size={size} radius={radius} />;
}
