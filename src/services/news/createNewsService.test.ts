import { setConnectionType } from '@test/downloads';
import { buildNewsItem } from '@test/factories';
import { launchTestApp } from '@test/launchTestApp';
import { buildDailyNews, buildFollowerOptions, NEWS_PAGE_SIZE } from '@test/news';
import { deliverSlowResponses, startSlowRequest } from '@test/slowRequests';

const ITEM_COUNT = 2 * NEWS_PAGE_SIZE + 5;
const ITEM_IDS = buildDailyNews(ITEM_COUNT).map(({ id }) => id);
const NEWEST_ITEM = buildNewsItem({ id: 'newest', date: '2027-01-09' });
const TWO_PAGES_WITH_NEWEST = [NEWEST_ITEM.id, ...ITEM_IDS].slice(0, 2 * NEWS_PAGE_SIZE);

function launchWithThreePages() {
  return launchTestApp(buildFollowerOptions(buildDailyNews(ITEM_COUNT)));
}

function listItemIds({ newsStore }) {
  return newsStore.getState().items.map(({ id }) => id);
}

function countNewsRequests({ server }) {
  return server.requestLog.filter((request) => request === 'GET /news').length;
}

describe('loadNextPage', () => {
  test('appends pages up to the end of the feed', async () => {
    const app = await launchWithThreePages();

    await app.newsService.loadNextPage();
    await app.newsService.loadNextPage();

    expect(listItemIds(app)).toEqual(ITEM_IDS);
  });

  test('sends no request after the last page', async () => {
    const app = await launchTestApp(buildFollowerOptions(buildDailyNews(1)));

    await app.newsService.loadNextPage();

    expect(countNewsRequests(app)).toBe(1);
  });

  test('ignores a call while a page is loading', async () => {
    const app = await launchWithThreePages();

    await Promise.all([app.newsService.loadNextPage(), app.newsService.loadNextPage()]);

    expect(countNewsRequests(app)).toBe(2);
  });

  test('does not repeat an item that is on two pages', async () => {
    const app = await launchWithThreePages();
    app.server.data.news.push(NEWEST_ITEM);

    await app.newsService.loadNextPage();
    await app.newsService.loadNextPage();

    expect(listItemIds(app)).toEqual(ITEM_IDS);
  });

  test('loses no item when a refresh finishes before the page', async () => {
    const app = await launchWithThreePages();
    await startSlowRequest(app.server, app.newsService.loadNextPage);
    app.server.data.news.push(NEWEST_ITEM);

    await app.newsService.refresh();
    await deliverSlowResponses();

    expect(listItemIds(app)).toEqual(TWO_PAGES_WITH_NEWEST);
  });

  test('keeps a page that finishes before a refresh', async () => {
    const app = await launchWithThreePages();
    app.server.data.news.push(NEWEST_ITEM);
    await startSlowRequest(app.server, app.newsService.refresh);

    await app.newsService.loadNextPage();
    await deliverSlowResponses();

    expect(listItemIds(app)).toEqual(TWO_PAGES_WITH_NEWEST);
  });

  test('keeps the loaded items when the request fails', async () => {
    const app = await launchWithThreePages();
    app.server.setResponseMode('offline');

    await app.newsService.loadNextPage();

    expect(app.newsStore.getState().nextPageStatus).toBe('failed');
    expect(listItemIds(app)).toHaveLength(NEWS_PAGE_SIZE);
  });

  test('drops a page that arrives after a sign-out', async () => {
    const app = await launchWithThreePages();
    await startSlowRequest(app.server, app.newsService.loadNextPage);

    await app.sessionService.signOut();
    await deliverSlowResponses();

    expect(app.newsStore.getState()).toMatchObject({ items: [], nextPageStatus: 'idle' });
  });
});

describe('refresh', () => {
  test('removes a deleted item from an older page', async () => {
    const app = await launchWithThreePages();
    await app.newsService.loadNextPage();
    app.server.data.news.splice(NEWS_PAGE_SIZE + 1, 1);

    await app.newsService.refresh();

    const expectedIds = app.server.data.news.slice(0, 2 * NEWS_PAGE_SIZE).map(({ id }) => id);
    expect(listItemIds(app)).toEqual(expectedIds);
  });

  test('runs again after a follow that an earlier refresh missed', async () => {
    const item = buildNewsItem({ artistId: 'artist-2' });
    const app = await launchTestApp(buildFollowerOptions([item]));
    await startSlowRequest(app.server, app.newsService.refresh);

    await app.artistsService.setFollowed('artist-2', true);
    await deliverSlowResponses();

    expect(listItemIds(app)).toEqual([item.id]);
  });
});

test('restores every loaded page after an offline relaunch', async () => {
  const app = await launchWithThreePages();
  await app.newsService.loadNextPage();
  await setConnectionType(app, 'offline');

  expect(listItemIds(await app.relaunch())).toEqual(ITEM_IDS.slice(0, 2 * NEWS_PAGE_SIZE));
});
