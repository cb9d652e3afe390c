import {
  buildAlbum,
  downloadProduct,
  getDownload,
  launchMemberApp,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  refreshPurchases,
  setBodyMode,
  setConnectionType,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { deliverSlowResponses } from '@test/slowRequests';

const METADATA_PATH = 'downloads/member-1/product-1/product.json';

function publishLyrics({ server: { data } }, text) {
  data.lyrics = [{ trackId: 'product-1-1', startMs: 1_000, text }];
  data.tracks = data.tracks.map((track) => ({
    ...track,
    hasLyrics: true,
    lyricsRevision: track.lyricsRevision + 1,
  }));
}

async function readLyricsOffline(app) {
  app.phone.connectionType = 'offline';
  return (await app.relaunch()).downloadService.readSavedLyrics('product-1-1');
}

describe('lyrics', () => {
  test('are saved with the download', async () => {
    const app = await launchMemberApp();
    publishLyrics(app, 'First line');
    await refreshPurchases(app);

    await downloadProduct(app);

    expect(await readLyricsOffline(app)).toEqual([{ startMs: 1_000, text: 'First line' }]);
  });

  test('published after the download are saved by the next refresh', async () => {
    const app = await launchWithDownload();
    publishLyrics(app, 'First line');

    await refreshPurchases(app);

    expect(await readLyricsOffline(app)).toEqual([{ startMs: 1_000, text: 'First line' }]);
  });

  test('are replaced by a later revision', async () => {
    const app = await launchWithDownload();
    publishLyrics(app, 'Frist line');
    await refreshPurchases(app);
    publishLyrics(app, 'First line');

    await refreshPurchases(app);

    expect(await readLyricsOffline(app)).toMatchObject([{ text: 'First line' }]);
  });

  test('are empty for a downloaded track that has none', async () => {
    expect(await readLyricsOffline(await launchWithDownload())).toEqual([]);
  });

  test('are undefined for a track that is not downloaded', async () => {
    expect(await readLyricsOffline(await launchMemberApp())).toBeUndefined();
  });
});

test('saves a cover that was unreachable during the download at the next refresh', async () => {
  const app = await launchWithDownload('stalled');
  app.platform.fileDownloader.detachTasks();
  await setBodyMode(app, 'complete');
  app.phone.connectionType = 'offline';
  const relaunchedApp = await app.relaunch();
  expect(getDownload(relaunchedApp).artworkUri).toBeUndefined();

  await setConnectionType(relaunchedApp, 'unmetered');

  expect(getDownload(relaunchedApp).artworkUri).toMatch(/^file:.*cover\.jpg$/);
});

test('updates the saved title', async () => {
  const app = await launchWithDownload();
  app.server.data.products = [buildProduct({ title: 'Room 505' })];

  await refreshPurchases(app);

  expect(getDownload(app).product.title).toBe('Room 505');
});

test('keeps a downloaded track that the store has withdrawn', async () => {
  const app = await launchWithDownload('complete', { products: [buildAlbum('product-1', 2)] });
  app.server.data.products = [buildAlbum('product-1', 1)];
  app.server.data.tracks.pop();

  await refreshPurchases(app);

  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1', 'product-1-2']);
});

test.each([
  ['nothing has changed', {}],
  ['the server adds a field that is not stored', { label: 'Harbour Records' }],
])('writes no file when %s', async (_title, addedFields) => {
  const app = await launchWithDownload();
  const writeFile = jest.spyOn(app.platform.documentStorage, 'writeFile');
  app.server.data.products = [buildProduct(addedFields)];

  await refreshPurchases(app);

  expect(writeFile).not.toHaveBeenCalled();
});

test('does not recreate the directory of a product that is deleted during a refresh', async () => {
  const app = await launchWithDownload('complete', {
    products: [buildProduct(), buildProduct({ id: 'second' })],
  });
  await downloadProduct(app, 'second');
  publishLyrics(app, 'First line');
  app.server.setResponseMode('slow');
  void app.purchasesService.refresh();
  await flushPromises();
  await deliverSlowResponses();

  await app.downloadService.deleteDownloads(['second']);
  await deliverSlowResponses();

  expect(await app.platform.documentStorage.listDirectory('downloads/member-1')).toEqual([
    'product-1',
  ]);
});

describe('unreadable metadata', () => {
  test.each(['', '{"version":1,"value":{"pro', '{"version":99,"value":{}}'])(
    '%j is repaired from the saved purchases list',
    async (text) => {
      const app = await launchWithDownload();
      const { path, format, bytes } = getDownload(app).files.get('product-1-1');
      app.phone.disk.documents.set(METADATA_PATH, Buffer.from(text));
      app.phone.connectionType = 'offline';

      const download = getDownload(await app.relaunch());

      expect(download.files.get('product-1-1')).toMatchObject({ path, format, bytes });
    },
  );

  test('leaves the container in place when no list can repair it', async () => {
    const app = await launchWithDownload();
    app.phone.disk.documents.set(METADATA_PATH, Buffer.from('{'));
    app.phone.keyValueStorage.values.clear();
    app.server.data.products = [];

    expect(listContainerPaths(await app.relaunch())).toHaveLength(1);
  });
});
