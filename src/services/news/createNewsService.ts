import { getApiFailure } from '@/api/apiError';
import type { NewsPage } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import type { ServiceContext } from '@/services/serviceContext';
import { createMemberSync } from '@/services/sync/createMemberSync';
import { persistedNews, type NewsState } from '@/stores/newsStore';

type Feed = Pick<NewsState, 'items' | 'nextCursor' | 'pageCount'>;

/** An item whose date was changed between two requests can be on both pages. */
function appendPage(feed: Feed, page: NewsPage): Feed {
  const newItems = page.items.filter(({ id }) => !indexById(feed.items).has(id));
  return {
    items: [...feed.items, ...newItems],
    nextCursor: page.nextCursor,
    pageCount: feed.pageCount + 1,
  };
}

export function createNewsService(context: ServiceContext) {
  const { memberApi, artistsStore, newsStore } = context;

  /** Reloads every loaded page, since following an artist also adds items to the older ones. */
  async function fetchLoadedPages(): Promise<Feed> {
    let feed = { ...(await memberApi.fetchNews()), pageCount: 1 };
    while (feed.nextCursor !== null && feed.pageCount < newsStore.getState().pageCount) {
      feed = appendPage(feed, await memberApi.fetchNews(feed.nextCursor));
    }
    return feed;
  }

  const memberSync = createMemberSync(context, {
    store: newsStore,
    persisted: persistedNews,
    fetchFields: fetchLoadedPages,
  });

  async function extendFeed(): Promise<void> {
    const feed = newsStore.getState();
    if (feed.nextCursor === null) return;
    const page = await memberApi.fetchNews(feed.nextCursor);
    // If a refresh replaced the items meanwhile, `page` may not continue where they end.
    if (newsStore.getState().items !== feed.items) return extendFeed();
    newsStore.setState(appendPage(feed, page));
  }

  /** Reports its outcome in `nextPageStatus`, and does not reject when the request fails. */
  async function loadNextPage(): Promise<void> {
    const { nextCursor, nextPageStatus } = newsStore.getState();
    if (nextCursor === null || nextPageStatus === 'loading') return;

    newsStore.setState({ nextPageStatus: 'loading' });
    try {
      await extendFeed();
      newsStore.setState({ nextPageStatus: 'idle' });
    } catch (error) {
      if (getApiFailure(error)?.kind === 'cancelled') return;
      newsStore.setState({ nextPageStatus: 'failed' });
    }
  }

  function start(): void {
    memberSync.start();
    artistsStore.subscribe((state, previousState) => {
      if (state.settledChangeCount > previousState.settledChangeCount) void memberSync.refresh();
    });
  }

  return { start, refresh: memberSync.refresh, loadNextPage };
}
