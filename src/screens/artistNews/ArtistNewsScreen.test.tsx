import { fireEvent, screen } from '@testing-library/react-native';

import { switchMember } from '@test/downloads';
import { buildNewsItem } from '@test/factories';
import { listButtonLabels } from '@test/listButtonLabels';
import { buildDailyNews, buildFollowerOptions, NEWS_PAGE_SIZE } from '@test/news';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';

const RELEASE = buildNewsItem({ linkUrl: 'https://store.test/products/room-504' });
const OLD_NEWS = buildNewsItem({
  id: 'tour',
  kind: 'news',
  title: 'Spring tour',
  date: '2026-12-28',
});
const OTHER_ARTIST_RELEASE = buildNewsItem({
  id: 'still-water',
  artistId: 'artist-2',
  artistName: 'Kohaku Line',
  title: 'Still Water',
});

function renderFeed(news, options = {}) {
  return renderApp({ route: 'ArtistNews', ...buildFollowerOptions(news), ...options });
}

describe('the feed', () => {
  test('replaces the prompt once a guest has signed in', async () => {
    await renderFeed([RELEASE], { isSignedIn: false });

    await pressButton('Sign in');

    expect(screen.getByText('Room 504')).toBeOnTheScreen();
  });

  test('lists the items newest first, with their dates', async () => {
    await renderFeed([OLD_NEWS, RELEASE]);

    expect(listButtonLabels(/^(New release|News),/)).toEqual([
      'New release, Room 504, Nagi Shirosawa, 8 Jan 2027',
      'News, Spring tour, Nagi Shirosawa, 28 Dec 2026',
    ]);
  });

  test.each([
    ['Follow artists to see their releases', { artists: [] }],
    ['No news yet', {}],
  ])('shows the empty state "%s"', async (title, options) => {
    await renderFeed([], options);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each([
    ['View in store', RELEASE.linkUrl],
    ['Read more', 'https://magazine.test/interview'],
  ])('opens a link with "%s"', async (label, linkUrl) => {
    const { platform } = await renderFeed([buildNewsItem({ linkUrl })]);

    await pressButton(label);

    expect(platform.openExternalUrl).toHaveBeenCalledWith(linkUrl);
  });

  test('shows the saved items under a banner when offline', async () => {
    await renderFeed([RELEASE], { connectionType: 'offline' });

    expect(screen.getByText('Offline — showing saved list')).toBeOnTheScreen();
    expect(screen.getByText('Room 504')).toBeOnTheScreen();
  });

  test('gains an item on pull to refresh', async () => {
    const { server } = await renderFeed([OLD_NEWS]);
    server.data.news.push(RELEASE);

    await actAndFlush(() => fireEvent(screen.UNSAFE_getByType('RefreshControl'), 'refresh'));

    expect(screen.getByText('Room 504')).toBeOnTheScreen();
  });

  test('loads a failed page with Retry', async () => {
    const news = buildDailyNews(NEWS_PAGE_SIZE + 1);
    const { newsStore, server } = await renderFeed(news, {
      arrange(app) {
        app.server.setResponseMode('offline');
        return app.newsService.loadNextPage();
      },
    });
    server.setResponseMode('normal');

    await pressButton('Retry');

    expect(newsStore.getState().items).toEqual(news);
    expect(screen.queryByText("Couldn't load older news")).toBeNull();
  });
});

describe('following', () => {
  test("adds the artist's items", async () => {
    const { artistsService } = await renderFeed([OTHER_ARTIST_RELEASE]);

    await actAndFlush(() => artistsService.setFollowed('artist-2', true));

    expect(screen.getByText('Still Water')).toBeOnTheScreen();
  });

  test('lists an artist with news this week first', async () => {
    const { artistsService } = await renderFeed([OLD_NEWS, OTHER_ARTIST_RELEASE]);

    await actAndFlush(() => artistsService.setFollowed('artist-2', true));

    expect(listButtonLabels(/^(Kohaku|Nagi)/).slice(0, 2)).toEqual([
      'Kohaku Line, news this week',
      'Nagi Shirosawa',
    ]);
  });
});

describe('unfollowing', () => {
  test("removes the artist's items before the server answers", async () => {
    const { artistsService, server } = await renderFeed([RELEASE]);
    server.setResponseMode('unresponsive');

    await actAndFlush(() => void artistsService.setFollowed('artist-1', false));

    expect(screen.queryByText('Room 504')).toBeNull();
  });

  test('restores the items when the request fails', async () => {
    const { artistsService } = await renderFeed([RELEASE], { connectionType: 'offline' });

    await actAndFlush(() => artistsService.setFollowed('artist-1', false));

    expect(screen.getByText('Room 504')).toBeOnTheScreen();
  });
});

describe('the unread count on Home', () => {
  async function readFeedAndGoBack() {
    const app = await renderFeed([RELEASE]);
    await pressButton('Back');
    return app;
  }

  test('clears once the feed has been seen', async () => {
    await readFeedAndGoBack();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('includes a later item of the same day', async () => {
    const { newsService, server } = await readFeedAndGoBack();
    server.data.news.push(buildNewsItem({ id: 'later' }));

    await actAndFlush(newsService.refresh);

    expect(screen.getByText('1 new this week')).toBeOnTheScreen();
  });

  test('includes an item that arrived while another screen covered the feed', async () => {
    await renderFeed([RELEASE, OTHER_ARTIST_RELEASE]);
    await pressButton('Browse artists');

    await pressButton('Follow Kohaku Line');

    expect(screen.getByText('1 new this week', { hidden: true })).toBeOnTheScreen();
  });

  test('is separate for another member', async () => {
    const app = await readFeedAndGoBack();

    await actAndFlush(() => switchMember(app, 'member-2'));

    expect(screen.getByText('1 new this week')).toBeOnTheScreen();
  });

  test('is restored from storage for a returning member', async () => {
    const app = await readFeedAndGoBack();

    await actAndFlush(() => switchMember(app, 'member-2'));
    await actAndFlush(() => switchMember(app, 'member-1'));

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});
