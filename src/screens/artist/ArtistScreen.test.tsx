import { screen } from '@testing-library/react-native';

import { getPlayOrder } from '@/core/queue/queue';
import { downloadProduct } from '@test/downloads';
import { buildArtist, buildAudioItem, buildProduct } from '@test/factories';
import { pressButton, renderApp } from '@test/renderApp';

function renderArtist(options = {}) {
  return renderApp({
    route: 'Artist',
    params: { artistName: 'Nagi Shirosawa' },
    isSignedIn: true,
    products: [buildProduct()],
    audioItems: [buildAudioItem({ artistName: 'NAGI SHIROSAWA' })],
    ...options,
  });
}

test("Play all queues the artist's songs from both sources", async () => {
  const { queueStore } = await renderArtist({ arrange: downloadProduct });

  await pressButton('Play all');

  expect(getPlayOrder(queueStore.getState().queue)).toMatchObject([
    { trackId: 'product-1-1' },
    { trackId: 'device:1' },
  ]);
});

test('follows a store artist that was opened by name', async () => {
  const { server } = await renderArtist();

  await pressButton(/^Follow/);

  expect(server.data.artists[0].followed).toBe(true);
});

test('has no Follow for an artist known only from device tracks', async () => {
  await renderArtist({ products: [] });

  expect(screen.queryByRole('button', { name: /^Follow/ })).toBeNull();
});

test('lists a purchased album that is not downloaded', async () => {
  await renderArtist();

  expect(
    screen.getByRole('button', { name: /^Album: Room 504.*Not downloaded/ }),
  ).toBeOnTheScreen();
});

test('lists the stored songs while offline', async () => {
  await renderArtist({
    async arrange(app) {
      await downloadProduct(app);
      app.platform.networkMonitor.setConnectionType('offline');
    },
  });

  expect(screen.getByText('2 releases · 2 songs in your library')).toBeOnTheScreen();
});

test('offers the store page of an artist without songs in the library', async () => {
  const { platform } = await renderArtist({
    params: { artistName: 'Nagi Shirosawa', artistId: 'artist-1' },
    artists: [buildArtist()],
    products: [],
    audioItems: [],
  });

  await pressButton('View in store');

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/artists/artist-1');
});
