import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { normalizeText } from '@/core/text/normalizeText';

import type { PersistedFields } from './persistence/createPersistence';

const MAX_RECENT_QUERY_COUNT = 10;

interface SearchState {
  /** Newest first. */
  recentQueries: string[];
  addRecentQuery(query: string): void;
  removeRecentQuery(query: string): void;
  clearRecentQueries(): void;
}

function excludeQuery(queries: string[], excludedQuery: string): string[] {
  return queries.filter((query) => normalizeText(query) !== normalizeText(excludedQuery));
}

export function createSearchStore() {
  return createStore<SearchState>((set, get) => ({
    recentQueries: [],
    addRecentQuery(text) {
      const query = text.trim();
      if (query === '') return;
      const queries = [query, ...excludeQuery(get().recentQueries, query)];
      set({ recentQueries: queries.slice(0, MAX_RECENT_QUERY_COUNT) });
    },
    removeRecentQuery: (query) => set({ recentQueries: excludeQuery(get().recentQueries, query) }),
    clearRecentQueries: () => set({ recentQueries: [] }),
  }));
}

export const persistedRecentSearches: PersistedFields<SearchState, { recentQueries: string[] }> = {
  key: 'recentSearches',
  version: 1,
  schema: z.object({ recentQueries: z.array(z.string()) }),
  selectFields: ({ recentQueries }) => ({ recentQueries }),
};
