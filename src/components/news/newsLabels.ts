import type { NewsItem } from '@/api/types';
import { formatCalendarDate } from '@/core/news/calendarDate';

export const NEWS_KIND_LABELS = { release: 'New release', news: 'News' };

/** The accessibility label of a card or row. */
export function describeNewsItem({ kind, title, artistName, date }: NewsItem): string {
  return [NEWS_KIND_LABELS[kind], title, artistName, formatCalendarDate(date)].join(', ');
}
