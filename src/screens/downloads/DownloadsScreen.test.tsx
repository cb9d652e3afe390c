import { screen } from '@testing-library/react-native';

import { getRequiredBytes } from '@/core/downloads/getRequiredBytes';
import {
  buildAlbum,
  downloadProduct,
  listContainerPaths,
  listDownloadedTrackIds,
  refreshPurchases,
  setBodyMode,
  TOTAL_BACKOFF_MS,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { getUsedBytes } from '@test/fakes/createFakeFileStorage';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';

const FIRST = buildProduct();
const SECOND = buildProduct({ id: 'second', type: 'single', title: 'Low Orbit' });

function renderDownloads(arrange, options = {}) {
  return renderApp({
    route: 'Downloads',
    isSignedIn: true,
    products: [FIRST, SECOND],
    arrange,
    ...options,
  });
}

async function downloadBoth(app) {
  await downloadProduct(app, FIRST.id);
  await downloadProduct(app, SECOND.id);
}

async function failBoth(app) {
  await setBodyMode(app, 'reset');
  await downloadBoth(app);
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);
  await setBodyMode(app, 'complete');
}

async function withdrawFirstAfterDownload(app) {
  await downloadBoth(app);
  app.server.data.products = [{ ...FIRST, multiDeviceEligible: false }, SECOND];
  await refreshPurchases(app);
}

test('leads to Purchases when nothing is downloaded', async () => {
  await renderDownloads(undefined);

  await pressButton('Go to Purchases');

  expect(screen.getByText('2 purchases')).toBeOnTheScreen();
});

test('shows the storage of each format and the free space', async () => {
  await renderDownloads(downloadProduct);

  expect(screen.getByText('Hi-Res 1 MB')).toBeOnTheScreen();
  expect(screen.getByText('320k 0 MB')).toBeOnTheScreen();
  expect(screen.getByText('64.0 GB free')).toBeOnTheScreen();
});

test('counts the finished tracks of an album in progress', async () => {
  const app = await renderDownloads(undefined, { products: [buildAlbum('product-1', 3)] });
  await setBodyMode(app, 'stalled', 'product-1-3');

  await actAndFlush(() => downloadProduct(app));

  expect(screen.getByText('Nagi Shirosawa · 2 of 3 tracks')).toBeOnTheScreen();
});

test('does not count a damaged file in the progress of its replacement', async () => {
  await renderDownloads(
    async (app) => {
      await downloadProduct(app);
      await app.downloadService.reportCorruptDownload('product-1-1');
      await setBodyMode(app, 'stalled');
      await downloadProduct(app);
    },
    { route: 'Purchases' },
  );

  expect(screen.getByText(/50%/)).toBeOnTheScreen();
});

test('cancels all downloads in progress', async () => {
  await renderDownloads(downloadBoth, { connectionType: 'metered' });

  await pressButton('Cancel all');

  expect(screen.getByText('Nothing downloaded yet')).toBeOnTheScreen();
});

test('retries all failed downloads', async () => {
  const app = await renderDownloads(failBoth);

  await pressButton('Retry all');

  expect(listDownloadedTrackIds(app)).toHaveLength(2);
});

test('clears the failed downloads', async () => {
  await renderDownloads(failBoth);

  await pressButton('Clear');

  expect(screen.getByText('Nothing downloaded yet')).toBeOnTheScreen();
});

test('plays the downloaded tracks of a partial album', async () => {
  const { platform } = await renderDownloads(
    (app) => app.downloadService.downloadTracks(['album-2']),
    { products: [buildAlbum('album', 3)] },
  );

  await pressElement(screen.getByText('Harbour Lights'));

  expect(platform.audioPlayer.isAudible()).toBe(true);
});

test('asks for a sign-in when a locked download is tapped', async () => {
  const app = await renderDownloads(downloadProduct);
  await actAndFlush(app.sessionService.signOut);

  await pressElement(screen.getByText('Room 504'));

  expect(screen.getByRole('button', { name: 'Manage account' })).toBeOnTheScreen();
});

test('plays a product that has become ineligible', async () => {
  const { platform } = await renderDownloads(withdrawFirstAfterDownload);

  await pressElement(screen.getByText('Room 504'));

  expect(platform.audioPlayer.isAudible()).toBe(true);
});

describe('"Remove download"', () => {
  test('removes one product after a confirmation', async () => {
    const app = await renderDownloads(downloadBoth);
    await pressButton('More options for Room 504');
    await pressButton('Remove download');

    await pressButton('Remove');

    expect(listDownloadedTrackIds(app)).toEqual(['second-1']);
  });

  test('warns about a product that can no longer be downloaded', async () => {
    await renderDownloads(withdrawFirstAfterDownload);
    await pressButton('More options for Room 504');

    await pressButton('Remove download');

    expect(screen.getByText(/“Room 504” can no longer be downloaded/)).toBeOnTheScreen();
  });
});

describe('"Delete all downloads"', () => {
  async function deleteAllDownloads(arrange) {
    const app = await renderDownloads(arrange, { route: 'Settings' });
    await pressButton('Delete all downloads');
    await pressButton('Delete');
    return app;
  }

  test('names and keeps a product that can no longer be downloaded', async () => {
    const app = await deleteAllDownloads(withdrawFirstAfterDownload);

    expect(screen.getByText(/^“Room 504” can no longer be downloaded/)).toBeOnTheScreen();
    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test('does not take a double tap as the second confirmation', async () => {
    const app = await deleteAllDownloads(withdrawFirstAfterDownload);

    await pressButton('Delete for good');

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test('deletes that product too after a second confirmation', async () => {
    const app = await deleteAllDownloads(withdrawFirstAfterDownload);
    await actAndFlush(() => jest.advanceTimersByTime(1_000));

    await pressButton('Delete for good');

    expect(listContainerPaths(app)).toEqual([]);
  });

  test('makes room on a full disk, so that Retry works', async () => {
    const app = await deleteAllDownloads(async (app) => {
      await downloadProduct(app, FIRST.id);
      app.phone.disk.capacityBytes = getUsedBytes(app.phone.disk) + getRequiredBytes(0, 0);
      await downloadProduct(app, SECOND.id);
    });
    await pressButton(/Storage used/);
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    await pressButton('Retry Low Orbit');

    expect(listDownloadedTrackIds(app)).toEqual(['second-1']);
  });
});
