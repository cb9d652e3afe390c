import {
  buildAlbum,
  downloadProduct,
  getDownload,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  refreshPurchases,
  relaunchWithPendingScan,
  switchMember,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { getSnackbarText } from '@test/getSnackbarText';

test('lists the downloads at a launch on which the server never answers', async () => {
  const app = await launchWithDownload();
  app.server.setResponseMode('unresponsive');
  jest.setSystemTime(Date.now() + 86_400_000);

  expect(getDownload(await app.relaunch())).toEqual(getDownload(app));
});

test('finds the downloads and their covers after the storage root has moved', async () => {
  const app = await launchWithDownload();
  app.phone.disk.rootUri = 'file:///moved';

  expect(getDownload(await app.relaunch())).toMatchObject({
    files: getDownload(app).files,
    artworkUri: 'file:///moved/documents/downloads/member-1/product-1/cover.jpg',
    thumbnailUri: 'file:///moved/documents/downloads/member-1/product-1/thumbnail.jpg',
  });
});

test('finds the downloads offline after AsyncStorage was wiped', async () => {
  const app = await launchWithDownload();
  app.phone.keyValueStorage.values.clear();
  app.phone.connectionType = 'offline';

  expect(getDownload(await app.relaunch())).toEqual(getDownload(app));
});

test('downloads a track again after a backup was restored without its files', async () => {
  const app = await launchWithDownload();
  await app.platform.documentStorage.deletePath('downloads');
  const restoredApp = await app.relaunch();
  expect(getDownload(restoredApp)).toBeUndefined();

  await downloadProduct(restoredApp);

  expect(listDownloadedTrackIds(restoredApp)).toEqual(['product-1-1']);
});

test('does not list a track whose container is missing', async () => {
  const app = await launchWithDownload('complete', { products: [buildAlbum('product-1', 2)] });
  app.phone.disk.documents.delete(listContainerPaths(app)[0]);

  expect(listDownloadedTrackIds(await app.relaunch())).toEqual(['product-1-2']);
});

test('keeps the downloads listed after a sign-out', async () => {
  const app = await launchWithDownload();

  await app.sessionService.signOut();

  expect(listDownloadedTrackIds(await app.relaunch())).toEqual(['product-1-1']);
});

test('lists none of a member’s downloads for another member', async () => {
  const app = await launchWithDownload();

  await switchMember(app, 'member-2');

  expect(app.downloadStore.getState()).toEqual({ isLoaded: true, products: new Map() });
});

test('lists the downloads again, with no new task, when their member returns', async () => {
  const app = await launchWithDownload();
  await switchMember(app, 'member-2');

  await switchMember(app, 'member-1');

  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  expect(app.phone.downloadSession.startedTrackIds).toHaveLength(1);
});

test('lets the app start before the scan has finished', async () => {
  const { downloadStore } = await relaunchWithPendingScan(await launchWithDownload());

  expect(downloadStore.getState().isLoaded).toBe(false);
});

test('finishes loading when the downloads cannot be listed', async () => {
  const firstLaunch = await launchWithDownload();
  const listDirectory = () => Promise.reject(new Error('I/O error'));

  const app = await firstLaunch.relaunch({
    documentStorage: { ...firstLaunch.platform.documentStorage, listDirectory },
  });

  expect(app.libraryStore.getState().isLoaded).toBe(true);
  expect(app.transferStore.getState().isRestored).toBe(true);
});

test('reports that the downloads cannot be listed', async () => {
  const firstLaunch = await launchWithDownload();
  const listDirectory = () => Promise.reject(new Error('I/O error'));

  const app = await firstLaunch.relaunch({
    documentStorage: { ...firstLaunch.platform.documentStorage, listDirectory },
  });

  expect(getSnackbarText(app)).toBe("Couldn't open your saved data. Restart the app");
});

describe('a finished download', () => {
  const products = [buildProduct(), buildProduct({ id: 'second' })];

  test('keeps the identity of the other products', async () => {
    const app = await launchWithDownload('complete', { products });
    const download = getDownload(app);

    await downloadProduct(app, 'second');
    await refreshPurchases(app);

    expect(getDownload(app)).toBe(download);
  });

  test('writes only the stored value of its own product', async () => {
    const app = await launchWithDownload('complete', { products });
    const multiSet = jest.spyOn(app.phone.keyValueStorage, 'multiSet');

    await downloadProduct(app, 'second');

    const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(new Set(writtenKeys)).toEqual(new Set(['members/member-1/transfers/second']));
  });
});
