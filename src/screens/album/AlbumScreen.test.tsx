import { screen } from '@testing-library/react-native';

import { getPlayOrder } from '@/core/queue/queue';
import { buildAlbum, downloadProduct, listDownloadedTrackIds } from '@test/downloads';
import { buildCatalogTracks } from '@test/factories';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';

const product = buildAlbum('album', 3);

function renderAlbum(options = {}) {
  return renderApp({
    route: 'Album',
    params: { albumId: 'album' },
    isSignedIn: true,
    products: [product],
    ...options,
  });
}

test.each([
  ['control', 'Download Harbour Lights 2'],
  ['row', /^Harbour Lights 2.*Not downloaded/],
])("a track's %s downloads only that track", async (_element, buttonName) => {
  const app = await renderAlbum();

  await pressButton(buttonName);

  expect(listDownloadedTrackIds(app)).toEqual(['album-2']);
});

test('downloads the whole album', async () => {
  const app = await renderAlbum();

  await pressButton('Download');

  expect(listDownloadedTrackIds(app)).toHaveLength(3);
});

test("a damaged track's row downloads it again", async () => {
  const { downloadService, phone } = await renderAlbum({
    arrange: (app) => downloadProduct(app, 'album'),
  });
  await actAndFlush(() => downloadService.reportCorruptDownload('album-2'));

  await pressButton(/^Retry.*Harbour Lights 2/);

  expect(phone.downloadSession.startedTrackIds.slice(3)).toEqual(['album-2']);
});

test('says why a download is waiting', async () => {
  await renderAlbum({ connectionType: 'metered' });

  await pressButton('Download');

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

test('says that an ineligible album cannot be downloaded', async () => {
  await renderAlbum({ products: [{ ...product, multiDeviceEligible: false }] });

  expect(screen.getByText('Not available for this device')).toBeOnTheScreen();
});

test('disables Play all until a track is downloaded', async () => {
  await renderAlbum();

  expect(screen.getByRole('button', { name: 'Play all' })).toBeDisabled();
});

test('Play all queues only the downloaded tracks', async () => {
  const { queueStore } = await renderAlbum({
    arrange: (app) => app.downloadService.downloadTracks(['album-3', 'album-1']),
  });

  await pressButton('Play all');

  expect(getPlayOrder(queueStore.getState().queue)).toMatchObject([
    { trackId: 'album-1' },
    { trackId: 'album-3' },
  ]);
});

test('names the show that a theme song is from', async () => {
  await renderAlbum({
    products: [{ ...product, themeSong: { category: 'anime', title: 'Summer Signal' } }],
  });

  expect(screen.getByText('Theme from “Summer Signal” · Anime')).toBeOnTheScreen();
});

test('heads each disc of an album that has several', async () => {
  const tracks = buildCatalogTracks(product);
  tracks[2].discNumber = 2;

  await renderAlbum({ tracks });

  expect(screen.getAllByRole('heading', { name: /^Disc/ })).toHaveLength(2);
});

test('links to the artist', async () => {
  await renderAlbum();

  await pressElement(screen.getByRole('link', { name: 'Nagi Shirosawa' }));

  expect(screen.getByRole('heading', { name: 'Nagi Shirosawa' })).toBeOnTheScreen();
});

test('shares the store page', async () => {
  const { platform } = await renderAlbum();

  await pressButton('Share');

  expect(platform.openShareSheet).toHaveBeenCalledWith({
    text: 'Harbour Lights / Nagi Shirosawa',
    url: product.storeUrl,
  });
});

test('asks for a sign-in while the downloads are locked', async () => {
  const { sessionService } = await renderAlbum({ arrange: (app) => downloadProduct(app, 'album') });

  await actAndFlush(sessionService.signOut);

  expect(screen.getByText('Sign in to play your purchases')).toBeOnTheScreen();
});

test('opens sign-in from a missing track of a locked album', async () => {
  const { sessionService } = await renderAlbum({
    arrange: (app) => app.downloadService.downloadTracks(['album-1']),
  });
  await actAndFlush(sessionService.signOut);

  await pressButton(/^Harbour Lights 2.*Not downloaded/);

  expect(screen.getByRole('button', { name: 'Manage account' })).toBeOnTheScreen();
});

test('says so when the album has left the library', async () => {
  await renderAlbum({ products: [] });

  expect(screen.getByText('Album not found')).toBeOnTheScreen();
});
