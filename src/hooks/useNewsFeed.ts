import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { NewsItem } from '@/api/types';
import { selectIsFollowed } from '@/stores/artistsStore';
import { selectHasData } from '@/stores/syncState';

import { useServices } from './useServices';

/** The loaded news, newest first. An unfollowed artist's items leave before the next refresh. */
export function useNewsFeed(): NewsItem[] {
  const { artistsStore, newsStore } = useServices();
  const items = useStore(newsStore, (state) => state.items);

  return useStore(
    artistsStore,
    useShallow((state) =>
      selectHasData(state) ? items.filter((item) => selectIsFollowed(state, item.artistId)) : items,
    ),
  );
}
