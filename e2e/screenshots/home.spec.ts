import type { Page } from '@playwright/test';

import { MEMBER_WITH_PURCHASES } from '../../dev/catalog/testMembers';
import { followArtists } from '../steps/followArtists';
import { openHomeTile } from '../steps/openHomeTile';
import { preloadDownloads } from '../steps/preloadDownloads';
import { startReorderDrag } from '../steps/startReorderDrag';
import { expect, test } from '../support/fixtures';

const FOLLOWED_ARTIST_IDS = [
  'nagi-shirosawa',
  'kohaku-line',
  'odessa-quill',
  'velvet-transit',
  'pylon-parade',
  'sumire-oda-trio',
];
/** Most recently played first. */
const PLAYED_PRODUCT_IDS = ['harbour-lights', 'late-checkout', 'tide-tables', 'cherry-fm'];

const LONG_TEXTS = [
  {
    title:
      'Room 504 (Theme from The Night Concierge), Recorded Live at the Old Ferry Terminal with the Harbour String Quartet, 2027',
  },
  {
    title: '旧フェリーターミナルで一夜限りの特別公演、弦楽四重奏との共演が決定',
    artistName: '白沢凪と港町ストリングス・カルテット',
  },
];

function addListeningHistory(page: Page) {
  return page.evaluate((productIds) => {
    const { downloadStore, playbackController, playHistoryStore, playlistStore } = preview.services;
    const trackIds = productIds.flatMap(
      (id) => downloadStore.getState().products.get(id)?.tracks[0]?.id ?? [],
    );
    trackIds.forEach((id, index) =>
      playHistoryStore.getState().recordPlay(id, Date.now() - index * 60_000),
    );
    const { createPlaylist, renamePlaylist } = playlistStore.getState();
    const lastEditedPlaylist = createPlaylist('Untitled', trackIds.slice(2));
    createPlaylist('Slow Sunday', trackIds);
    renamePlaylist(lastEditedPlaylist.id, 'Drive');
    playbackController.playTracks({ trackIds, source: { kind: 'playlist', title: 'Slow Sunday' } });
    playbackController.pause();
  }, PLAYED_PRODUCT_IDS);
}

test('home as a guest', async ({ app, page, captureScreen }) => {
  await app.open();
  await expect(page.getByText('Add music on this phone')).toBeVisible();
  await captureScreen('home-first-run');

  await page.getByRole('button', { name: 'Allow music access' }).hover();
  await page.mouse.wheel(0, 600);
  await captureScreen('home-first-run-scrolled');
});

test('home as a member', async ({ app, page, createMember, touch, device, captureScreen }) => {
  test.slow();
  await app.open({ musicPermission: 'granted' });
  await app.signIn(await createMember({ registeredDeviceIds: ['previous-phone'] }));
  await followArtists(page, FOLLOWED_ARTIST_IDS);
  await preloadDownloads(page, PLAYED_PRODUCT_IDS);
  await addListeningHistory(page);
  await page.evaluate(() => preview.services.snackbarStore.getState().dismissSnackbar());
  await captureScreen('home');

  await page.getByRole('button', { name: /^Purchases/ }).hover();
  await page.mouse.wheel(0, 900);
  await captureScreen('home-scrolled');

  await page.getByRole('button', { name: 'Edit menu' }).tap();
  await page.getByRole('button', { name: 'Hide Artist News' }).tap();
  await captureScreen('home-edit');

  await startReorderDrag({ touch, device }, page.getByTestId('playlists-drag-handle'));
  await touch.moveTo(page.getByTestId('purchases-drag-handle'));
  await touch.moveTo({ deltaX: 10, deltaY: 16 });
  await captureScreen('home-edit-dragging');
  await touch.release();

  await page.getByRole('button', { name: 'Done' }).tap();
  await captureScreen('home-customised');
});

test('artist news', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await openHomeTile(page, 'Artist News');
  await captureScreen('news-guest');

  await app.signIn(await createMember());
  await expect(page.getByText('Follow artists to see their releases')).toBeVisible();
  await captureScreen('news-empty');

  await followArtists(page, FOLLOWED_ARTIST_IDS);
  await expect(page.getByRole('button', { name: 'Sumire Oda Trio', exact: true })).toBeAttached();
  await captureScreen('news');

  await page.getByRole('button', { name: /^New release, Room 504/ }).tap();
  await expect(page.getByRole('heading', { name: 'Latest releases' })).toBeAttached();
  await captureScreen('news-detail');

  await page.getByRole('button', { name: 'Back' }).tap();
  await app.setSwitches({ connection: 'offline' });
  await captureScreen('news-offline');
});

test('artist news with long texts', async ({
  app,
  page,
  createMember,
  endpoints,
  captureScreen,
}) => {
  await app.open();
  await page.route(`${endpoints.serverUrl}/news?cursor=*`, (route) => route.abort());
  await page.route(`${endpoints.serverUrl}/news`, async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const longItems = items.map((item: object, index: number) => ({
      ...item,
      ...LONG_TEXTS[index],
    }));
    await route.fulfill({ response, json: { items: longItems, nextCursor: 'next' } });
  });
  await app.signIn(await createMember());
  await followArtists(page, ['nagi-shirosawa']);
  const firstItem = page.getByRole('button', { name: /^New release/ }).first();
  await firstItem.hover();
  await page.mouse.wheel(0, 600);
  await captureScreen('home-long-texts');

  await openHomeTile(page, 'Artist News');
  await captureScreen('news-long-texts');

  await firstItem.hover();
  await page.mouse.wheel(0, 600);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen('news-page-failed');

  await firstItem.tap();
  await captureScreen('news-detail-long-texts');
});

test('the first load of artist news', async ({
  app,
  page,
  createMember,
  endpoints,
  captureScreen,
}) => {
  await app.open();
  await openHomeTile(page, 'Artist News');
  const abortRequests: (() => Promise<void>)[] = [];
  await page.route(`${endpoints.serverUrl}/news`, (route) =>
    abortRequests.push(() => route.abort()),
  );
  await app.signIn(await createMember());
  await captureScreen('news-loading');

  await Promise.all(abortRequests.map((abortRequest) => abortRequest()));
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen('news-error');
});

test('browse artists', async ({ app, page, createMember, captureScreen }) => {
  await app.open({ musicPermission: 'granted' });
  await app.signIn(await createMember({ purchases: MEMBER_WITH_PURCHASES.purchases.slice(0, 3) }));
  await openHomeTile(page, 'Artist News');
  await page.getByRole('button', { name: 'Browse artists' }).tap();
  await page.getByRole('button', { name: 'Follow Nagi Shirosawa' }).tap();
  await captureScreen('browse-artists');

  await page.getByRole('searchbox').fill('od');
  await expect(page.getByRole('heading', { name: 'Artists', exact: true })).toBeVisible();
  await captureScreen('browse-artists-results');

  await page.getByRole('searchbox').fill('zither');
  await expect(page.getByText('No results for')).toBeVisible();
  await captureScreen('browse-artists-no-results');

  await app.setSwitches({ connection: 'offline' });
  await page.getByRole('searchbox').fill('nagi');
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen('browse-artists-error');
});
