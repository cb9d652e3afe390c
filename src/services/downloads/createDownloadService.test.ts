import {
  buildAlbum,
  downloadProduct,
  getDownload,
  launchMemberApp,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  listPartialFilePaths,
  listTransferStates,
  refreshPurchases,
  replacePurchases,
  setBodyMode,
  TOTAL_BACKOFF_MS,
  updateSettings,
} from '@test/downloads';
import { buildCarryOverProduct, buildCatalogTracks, buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { corruptContainer } from '@test/playback';
import { createPlaylist, getPlayCount, getPlaylists } from '@test/playlists';
import { deliverSlowResponses } from '@test/slowRequests';

const HI_RES_PATH = 'downloads/member-1/product-1/product-1-1.hiRes.otd';
const K320_PATH = 'downloads/member-1/product-1/product-1-1.k320.otd';

async function launchWith320kDownload() {
  const app = await launchMemberApp();
  await updateSettings(app, { preferHiRes: false });
  await downloadProduct(app);
  return app;
}

describe('downloading', () => {
  test('saves a hi-res single with its bit depth and sample rate', async () => {
    const app = await launchWithDownload();

    expect(getDownload(app).files.get('product-1-1')).toMatchObject({
      path: HI_RES_PATH,
      format: { quality: 'hiRes', bitDepth: 24, sampleRateHz: 96_000 },
    });
  });

  test('saves a hi-res product at 320k when preferHiRes is false', async () => {
    const app = await launchWith320kDownload();

    expect(listContainerPaths(app)).toEqual([K320_PATH]);
  });

  test('saves a carried-over ringtone-song as a single at 320k', async () => {
    const app = await launchMemberApp({ products: [buildCarryOverProduct()] });
    await app.carryOverService.registerDevice();

    await downloadProduct(app);
    await refreshPurchases(app);

    expect(getDownload(app).product.type).toBe('single');
    expect(listContainerPaths(app)).toEqual([K320_PATH]);
  });

  test('downloads one track of an album', async () => {
    const app = await launchMemberApp({ products: [buildAlbum('album', 3)] });

    await app.downloadService.downloadTracks(['album-2']);
    await flushPromises();

    expect(listDownloadedTrackIds(app)).toEqual(['album-2']);
  });

  test('requests one grant for all tracks of an album', async () => {
    const app = await launchWithDownload('complete', { products: [buildAlbum('product-1', 50)] });

    expect(app.server.requestLog.filter((line) => line.endsWith('/download'))).toHaveLength(1);
  });

  test('makes one transfer per track after a double tap and "Download all"', async () => {
    const app = await launchMemberApp({
      products: [buildAlbum('product-1', 2), buildAlbum('other', 1)],
    });
    await setBodyMode(app, 'stalled');

    await Promise.all([downloadProduct(app), downloadProduct(app)]);
    await app.downloadService.downloadBacklog(['product-1', 'other']);
    await setBodyMode(app, 'complete');

    expect(app.phone.downloadSession.startedTrackIds).toEqual([
      'product-1-1',
      'product-1-2',
      'other-1',
    ]);
  });

  test('does not download a downloaded track again', async () => {
    const app = await launchWithDownload();

    await downloadProduct(app);

    expect(app.phone.downloadSession.startedTrackIds).toHaveLength(1);
  });

  test('excludes the downloads and the partial files from backups', async () => {
    const app = await launchMemberApp();

    expect([...app.platform.documentStorage.backupExclusions]).toEqual(['downloads', 'transfers']);
  });
});

describe('eligibility', () => {
  test('keeps the download of a product that became ineligible', async () => {
    const app = await launchWithDownload();
    app.server.data.products = [buildProduct({ multiDeviceEligible: false })];

    await refreshPurchases(app);

    expect(listDownloadedTrackIds(await app.relaunch())).toEqual(['product-1-1']);
  });

  test.each([
    ['became ineligible', [buildProduct({ multiDeviceEligible: false })], 'ineligible'],
    ['was refunded', [], 'ineligible'],
    ['needs a registration', [buildCarryOverProduct()], 'notRegistered'],
  ])('fails without a retry when the product %s', async (_title, products, reason) => {
    const app = await launchWithDownload();
    await app.downloadService.deleteDownloads(['product-1']);
    app.server.data.products = products;

    await downloadProduct(app);

    expect(listTransferStates(app)).toEqual([{ status: 'failed', reason }]);
  });
});

describe('upgrading', () => {
  test('keeps the 320k copy until the hi-res file is complete', async () => {
    const app = await launchWith320kDownload();
    await setBodyMode(app, 'stalled');

    await app.downloadService.upgradeProduct('product-1');
    await flushPromises();

    expect(listTransferStates(app)).toMatchObject([{ status: 'running' }]);
    expect(getDownload(app).files.get('product-1-1').path).toBe(K320_PATH);
  });

  test('replaces the 320k copy with the hi-res file', async () => {
    const app = await launchWith320kDownload();

    await app.downloadService.upgradeProduct('product-1');
    await flushPromises();

    expect(listContainerPaths(app)).toEqual([HI_RES_PATH]);
  });

  test('retries a failed upgrade in hi-res although preferHiRes is false', async () => {
    const app = await launchWith320kDownload();
    await setBodyMode(app, 'reset');
    await app.downloadService.upgradeProduct('product-1');
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    app.downloadService.retryTransfers({ productId: 'product-1' });
    await setBodyMode(app, 'complete');

    expect(listContainerPaths(app)).toEqual([HI_RES_PATH]);
  });
});

describe('cancelling and deleting', () => {
  test('cancelling stops the task and deletes its partial file', async () => {
    const app = await launchWithDownload('stalled');

    app.downloadService.cancelTransfers({ productId: 'product-1' });
    await flushPromises();

    expect(app.phone.downloadSession.tasks.size).toBe(0);
    expect(listPartialFilePaths(app)).toEqual([]);
  });

  test('cancelling an album keeps its finished tracks', async () => {
    const app = await launchWithDownload('stalled', { products: [buildAlbum('product-1', 2)] });
    await setBodyMode(app, 'complete', 'product-1-1');

    app.downloadService.cancelPendingTransfers();
    await setBodyMode(app, 'complete');

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test('cancelling during the grant request starts no task', async () => {
    const app = await launchMemberApp();
    app.server.setResponseMode('slow');
    await downloadProduct(app);

    app.downloadService.cancelPendingTransfers();
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(app.phone.downloadSession.startedTrackIds).toEqual([]);
  });

  test('deleting removes every file of the product', async () => {
    const app = await launchWithDownload();

    await app.downloadService.deleteDownloads(['product-1']);

    expect(await app.platform.documentStorage.listDirectory('downloads')).toEqual([]);
    expect(getDownload(app)).toBeUndefined();
  });

  test('deleting during a backoff brings nothing back', async () => {
    const app = await launchWithDownload('stalled', { products: [buildAlbum('product-1', 2)] });
    await setBodyMode(app, 'complete', 'product-1-1');
    await setBodyMode(app, 'reset');

    await app.downloadService.deleteDownloads(['product-1']);
    await setBodyMode(app, 'complete');
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(listContainerPaths(await app.relaunch())).toEqual([]);
  });

  test('deleting while a received file waits for its lyrics brings nothing back', async () => {
    const tracks = buildCatalogTracks(buildProduct()).map((track) => ({
      ...track,
      hasLyrics: true,
    }));
    const app = await launchWithDownload('stalled', { tracks });
    app.platform.fileDownloader.setBodyMode('complete');
    app.server.setResponseMode('slow');
    await flushPromises();

    await app.downloadService.deleteDownloads(['product-1']);
    await deliverSlowResponses();

    expect(await app.platform.documentStorage.listDirectory('downloads')).toEqual([]);
  });

  test('playlists and play counts survive a deletion', async () => {
    const app = await launchWithDownload();
    createPlaylist(app, ['product-1-1']);
    app.playHistoryStore.getState().recordPlay('product-1-1', Date.now());

    await app.downloadService.deleteDownloads(['product-1']);
    const relaunchedApp = await app.relaunch();

    expect(getPlaylists(relaunchedApp)).toEqual({ Drive: ['product-1-1'] });
    expect(getPlayCount(relaunchedApp, 'product-1-1')).toBe(1);
  });
});

describe('a corrupt download', () => {
  const readContainer = (app) => Buffer.from(app.phone.disk.documents.get(HI_RES_PATH));

  async function launchWithCorruptDownload() {
    const app = await launchWithDownload();
    const intactContainer = readContainer(app);
    corruptContainer(app, 'product-1-1');
    await app.downloadService.reportCorruptDownload('product-1-1');
    return { app, intactContainer };
  }

  async function pressRetry(app) {
    app.downloadService.retryTransfers({ productId: 'product-1' });
    await flushPromises();
  }

  test('gets a failed transfer and keeps its file', async () => {
    const { app } = await launchWithCorruptDownload();

    expect(listContainerPaths(app)).toEqual([HI_RES_PATH]);
    expect(listTransferStates(app)).toEqual([{ status: 'failed', reason: 'corrupt' }]);
  });

  test('is replaced on Retry', async () => {
    const { app, intactContainer } = await launchWithCorruptDownload();

    await pressRetry(app);

    expect(readContainer(app)).toEqual(intactContainer);
  });

  test('is replaced by a transfer that a relaunch interrupted', async () => {
    const { app, intactContainer } = await launchWithCorruptDownload();
    await setBodyMode(app, 'stalled');
    await pressRetry(app);

    await setBodyMode(await app.relaunch(), 'complete');

    expect(readContainer(app)).toEqual(intactContainer);
  });

  test('keeps its file when the new download fails', async () => {
    const { app } = await launchWithCorruptDownload();
    await setBodyMode(app, 'reset');

    await pressRetry(app);
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(listContainerPaths(app)).toEqual([HI_RES_PATH]);
  });

  test('is replaced in its own quality when preferHiRes is off', async () => {
    const { app } = await launchWithCorruptDownload();
    await updateSettings(app, { preferHiRes: false });

    await pressRetry(app);

    expect(listContainerPaths(app)).toEqual([HI_RES_PATH]);
  });

  test.each([
    ['became ineligible', [buildProduct({ multiDeviceEligible: false })]],
    ['was refunded', []],
    ['needs a registration', [buildCarryOverProduct()]],
    ['no longer has the track', [buildProduct({ trackIds: ['product-1-2'] })]],
  ])('offers no Retry when the product %s', async (_description, products) => {
    const app = await launchWithDownload();
    await replacePurchases(app, products);

    await app.downloadService.reportCorruptDownload('product-1-1');

    expect(listTransferStates(app)).toEqual([]);
  });
});
