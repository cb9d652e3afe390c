import { tapButton, tapTab } from '../steps/controls';
import { preloadDownloads } from '../steps/preloadDownloads';
import { expect, test } from '../support/fixtures';

const DOWNLOADED_PRODUCT_IDS = ['harbour-lights', 'cherry-fm', 'tide-tables', 'low-orbit'];
const LONG_NAME = 'Symphony for a Harbour Town 「港町のための交響曲」 in Four Movements, '.repeat(
  2,
);

test('a library with both sources', async ({
  app,
  page,
  createMember,
  captureScreen,
  viewport,
}) => {
  test.slow();
  await app.open({ musicPermission: 'granted' });
  await app.signIn(await createMember());
  await preloadDownloads(page, DOWNLOADED_PRODUCT_IDS);

  await tapTab(page, 'Library');
  await tapButton(page, /^Breakwater/);
  await page.evaluate(() => preview.services.playbackController.pause());
  await captureScreen('library-songs');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('library-rotated');
  await page.setViewportSize(viewport);
  await tapButton(page, 'Sort');
  await captureScreen('library-sort');
  await page.getByRole('radio', { name: 'Title' }).tap();
  await tapTab(page, 'Artists');
  await captureScreen('library-artists');
  await tapTab(page, 'Albums');
  await captureScreen('library-albums');

  await tapTab(page, 'Songs');
  await tapButton(page, 'More options for Breakwater');
  await captureScreen('track-menu');
  await tapButton(page, 'Go to album');
  await captureScreen('album');
  await page.getByRole('link', { name: 'Nagi Shirosawa' }).first().tap();
  await expect(page.getByRole('heading', { name: 'Latest releases' })).toBeVisible();
  await captureScreen('artist');
  await page.getByRole('button', { name: /^Pier Nine/ }).hover();
  await page.mouse.wheel(0, 900);
  await captureScreen('artist-scrolled');
  await tapButton(page, 'Back');
  await tapButton(page, 'Album options');
  await captureScreen('album-menu');
});

test('search', async ({ app, page, createMember, captureScreen }) => {
  await app.open({ musicPermission: 'granted' });
  await app.signIn(await createMember());
  const searchField = page.getByRole('searchbox');

  await tapTab(page, 'Search');
  await captureScreen('search-idle');
  await searchField.fill('last');
  await captureScreen('search-results');
  await tapButton(page, /^Album: After the Last Train/);
  await captureScreen('album-not-downloaded');
  await tapButton(page, 'Back');
  await searchField.fill('marlow');
  await tapButton(page, /^Marlow & Fen/);
  await captureScreen('artist-device');
  await tapButton(page, 'Back');
  await searchField.fill('unknown');
  await tapButton(page, /^Unknown artist/);
  await captureScreen('artist-unknown');
  await tapButton(page, /^Album: Unknown album/);
  await captureScreen('album-unknown');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await searchField.fill('midnight polka');
  await captureScreen('search-no-results');
  await tapButton(page, 'Clear search');
  await captureScreen('search-recent');
});

test('a library without music access', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await tapTab(page, 'Library');
  await captureScreen('library-empty');

  await tapButton(page, 'Allow music access');
  await tapButton(page, "Don't allow");
  await app.signIn(await createMember());
  await preloadDownloads(page, ['cherry-fm']);
  await captureScreen('library-denied');

  await tapButton(page, 'Ask again');
  await tapButton(page, "Don't allow");
  await page.evaluate(() => preview.services.sessionService.signOut());
  await captureScreen('library-blocked-locked');
  await tapTab(page, 'Albums');
  await tapButton(page, /^Cherry FM/);
  await captureScreen('album-locked');
});

test('long names', async ({ app, page, captureScreen }) => {
  await app.open({ musicPermission: 'granted' });
  await page.evaluate(async (longName) => {
    const { platform, libraryService } = preview.services;
    const items = (await platform.deviceLibrary.queryAudioItems()).slice(0, 5);
    platform.deviceLibrary.queryAudioItems = async () =>
      items.map((item, index) => ({
        ...item,
        title: longName,
        albumTitle: longName,
        albumArtistName: longName,
        discNumber: index < 2 ? 1 : 2,
      }));
    await libraryService.scanDevice();
  }, LONG_NAME);

  await tapTab(page, 'Library');
  await tapTab(page, 'Albums');
  await tapButton(page, /^Symphony/);
  await captureScreen('album-long-names');
  await page.getByRole('link').tap();
  await captureScreen('artist-long-name');
});

test('a device query that is slow, then fails', async ({ app, page, captureScreen }) => {
  await app.open();
  const query = await page.evaluateHandle(() => {
    const resolvers = Promise.withResolvers<never>();
    preview.services.platform.deviceLibrary.queryAudioItems = () => resolvers.promise;
    return resolvers;
  });
  await tapTab(page, 'Library');
  await tapButton(page, 'Allow music access');
  await tapButton(page, 'Allow');

  await captureScreen('library-loading');
  await tapTab(page, 'Albums');
  await captureScreen('library-albums-loading');
  await query.evaluate(({ reject }) => reject(new Error('MediaStore returned no cursor')));
  await captureScreen('library-error');
});

test('a library of 20,000 songs', async ({ app, page, touch, captureScreen }) => {
  await app.open({ musicPermission: 'granted', extraDeviceTrackCount: 20_000 });
  await tapTab(page, 'Library');

  await touch.press(page.getByRole('slider', { name: 'Letter index' }));
  await captureScreen('library-letter-index');
  await touch.release();
  await tapTab(page, 'Albums');
  await captureScreen('library-albums-letter-index');
});
