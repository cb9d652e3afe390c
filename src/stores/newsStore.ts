import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { NewsItem, NewsPage } from '@/api/types';

import type { PersistedFields } from './persistence/createPersistence';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

/** `items` joins the loaded pages, newest first, and `nextCursor` is that of the last page. */
interface CachedNews extends NewsPage {
  seenItemIds: string[];
}

export interface NewsState extends CachedNews, SyncState {
  /** The number of pages that a refresh reloads. It is not saved, so a launch requests one. */
  pageCount: number;
  nextPageStatus: 'idle' | 'loading' | 'failed';
  markFeedSeen(): void;
}

export function createNewsStore() {
  return createStore<NewsState>((set, get) => ({
    ...INITIAL_SYNC_STATE,
    items: [],
    nextCursor: null,
    seenItemIds: [],
    pageCount: 1,
    nextPageStatus: 'idle',

    markFeedSeen() {
      const itemIds = get().items.map(({ id }) => id);
      const seenItemIds = new Set(get().seenItemIds);
      if (itemIds.some((id) => !seenItemIds.has(id))) set({ seenItemIds: itemIds });
    },
  }));
}

const newsItemSchema = z.object({
  id: z.string(),
  artistId: z.string(),
  artistName: z.string(),
  kind: z.enum(['release', 'news']),
  title: z.string(),
  date: z.iso.date(),
  body: z.string().optional(),
  imageUrl: z.string().optional(),
  imageThumbnailUrl: z.string().optional(),
  linkUrl: z.string().optional(),
  productId: z.string().optional(),
}) satisfies z.ZodType<NewsItem>;

export const persistedNews: PersistedFields<NewsState, CachedNews> = {
  key: 'news',
  version: 1,
  schema: z.object({
    items: z.array(newsItemSchema),
    nextCursor: z.string().nullable(),
    seenItemIds: z.array(z.string()),
  }),
  selectFields: ({ items, nextCursor, seenItemIds }) => ({ items, nextCursor, seenItemIds }),
};
