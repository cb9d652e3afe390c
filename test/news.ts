import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { NewsItem } from '@/api/types';

import { buildArtist, buildNewsItem } from './factories';
import { TEST_START_TIME } from './launchTestApp';

export { NEWS_PAGE_SIZE } from '../dev/fixtures/createArtistRoutes';

/** One item a day, newest first: `news-1` is "Story 1" of today, `news-2` of yesterday. */
export function buildDailyNews(itemCount: number): NewsItem[] {
  return Array.from({ length: itemCount }, (_, index) =>
    buildNewsItem({
      id: `news-${index + 1}`,
      title: `Story ${index + 1}`,
      date: format(subDays(TEST_START_TIME, index), 'yyyy-MM-dd'),
    }),
  );
}

/** A member who follows Nagi Shirosawa (`artist-1`) but not Kohaku Line (`artist-2`). */
export function buildFollowerOptions(news: NewsItem[] = []) {
  return {
    isSignedIn: true,
    artists: [
      buildArtist({ followed: true }),
      buildArtist({ id: 'artist-2', name: 'Kohaku Line' }),
    ],
    news,
  };
}
