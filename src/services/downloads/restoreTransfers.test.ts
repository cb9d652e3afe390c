import {
  buildAlbum,
  launchMemberApp,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  listPartialFilePaths,
  listTransferStates,
  setBodyMode,
  setConnectionType,
  switchMember,
  TOTAL_BACKOFF_MS,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

function expectOneFileFromOneTask(app) {
  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  expect([...listContainerPaths(app), ...listPartialFilePaths(app)]).toHaveLength(1);
  expect(app.phone.downloadSession.startedTrackIds).toHaveLength(1);
}

test('continues a running task after a relaunch', async () => {
  const app = await (await launchWithDownload('stalled')).relaunch();

  await setBodyMode(app, 'complete');

  expectOneFileFromOneTask(app);
});

test('resumes a paused task after a relaunch', async () => {
  const app = await launchWithDownload('stalled');
  await setConnectionType(app, 'offline');
  await setBodyMode(app, 'complete');

  app.phone.connectionType = 'unmetered';

  expectOneFileFromOneTask(await app.relaunch());
});

test('saves a file that was completed while the app was not running, even offline', async () => {
  const app = await launchWithDownload('stalled');
  app.platform.fileDownloader.detachTasks();
  await setBodyMode(app, 'complete');

  app.phone.connectionType = 'offline';

  expectOneFileFromOneTask(await app.relaunch());
});

test('does not download again when the app ended before saving the end of the transfer', async () => {
  const app = await launchWithDownload('stalled');
  const { values } = app.phone.keyValueStorage;
  const staleValues = new Map(values);
  await setBodyMode(app, 'complete');

  staleValues.forEach((text, key) => values.set(key, text));

  expectOneFileFromOneTask(await app.relaunch());
});

test('restarts a task that failed while the app was not running', async () => {
  const app = await launchWithDownload('stalled');
  app.platform.fileDownloader.detachTasks();
  await setBodyMode(app, 'reset');
  await setBodyMode(app, 'complete');

  const relaunchedApp = await app.relaunch();

  expect(listDownloadedTrackIds(relaunchedApp)).toEqual(['product-1-1']);
  expect(listPartialFilePaths(relaunchedApp)).toEqual([]);
});

test('keeps a failure after a relaunch', async () => {
  const app = await launchWithDownload('reset');
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

  expect(listTransferStates(await app.relaunch())).toEqual([{ status: 'failed', reason: 'error' }]);
});

test('keeps the queue order when the storage lists its keys in another', async () => {
  const products = [buildProduct({ id: 'a' }), buildProduct({ id: 'b' })];
  const app = await launchMemberApp({ products, connectionType: 'offline' });
  await app.downloadService.downloadBacklog(['b', 'a']);
  const { keyValueStorage } = app.phone;
  keyValueStorage.getAllKeys = async () => [...keyValueStorage.values.keys()].sort();

  const { transferStore } = await app.relaunch();

  expect([...transferStore.getState().transfersByProductId.keys()]).toEqual(['b', 'a']);
});

test('cancels a task that no saved transfer owns', async () => {
  const app = await launchWithDownload('stalled');
  app.phone.keyValueStorage.values.clear();

  await app.relaunch();

  expect(app.phone.downloadSession.tasks.size).toBe(0);
  expect(listPartialFilePaths(app)).toEqual([]);
});

test('deletes only orphaned temporary files', async () => {
  const app = await launchWithDownload('stalled', { products: [buildAlbum('product-1', 2)] });
  await setBodyMode(app, 'complete', 'product-1-1');
  const { documents } = app.phone.disk;
  documents.set('downloads/member-1/unknown/unknown-1.k320.otd', Buffer.from('container'));
  documents.set('downloads/member-2/other/other-1.k320.otd', Buffer.from('container'));
  const expectedPaths = [...documents.keys()];
  documents.set('transfers/orphan', Buffer.from('partial'));
  documents.set('downloads/member-1/product-1/product.json.tmp', Buffer.from('{'));

  await app.relaunch();

  expect([...documents.keys()]).toEqual(expectedPaths);
});

test('pauses at a sign-out and continues at the same member’s sign-in', async () => {
  const app = await launchWithDownload('stalled');
  await app.sessionService.signOut();
  await flushPromises();
  await setBodyMode(app, 'complete');
  expect(listContainerPaths(app)).toEqual([]);

  await switchMember(app, 'member-1');

  expectOneFileFromOneTask(app);
});

test('keeps a member’s transfers for that member while another is signed in', async () => {
  const app = await launchWithDownload('stalled');
  await switchMember(app, 'member-2');
  await setBodyMode(app, 'complete');
  expect(listTransferStates(app)).toEqual([]);

  await switchMember(app, 'member-1');

  expect(listContainerPaths(app)).toEqual(['downloads/member-1/product-1/product-1-1.hiRes.otd']);
});
