import { indexById } from '@/core/collections/indexById';

import { isWithinLastWeek } from './calendarDate';

interface FeedItem {
  id: string;
  artistId: string;
  date: string;
}

export function getRecentItems(items: FeedItem[], currentTime: number): FeedItem[] {
  return items.filter(({ date }) => isWithinLastWeek(date, currentTime));
}

/** Only recent items count, so that following an artist does not mark their whole history unread. */
export function getUnreadItems(
  items: FeedItem[],
  seenItemIds: string[],
  currentTime: number,
): FeedItem[] {
  const seenIds = new Set(seenItemIds);
  const unseenItems = items.filter(({ id }) => !seenIds.has(id));
  return getRecentItems(unseenItems, currentTime);
}

/** Returns those of `artists` that have an item, in the order of their first item. */
export function getArtistsOfItems<Artist extends { id: string }>(
  items: FeedItem[],
  artists: Artist[],
): Artist[] {
  const artistIds = new Set(items.map((item) => item.artistId));
  return [...artistIds].flatMap((id) => indexById(artists).get(id) ?? []);
}
