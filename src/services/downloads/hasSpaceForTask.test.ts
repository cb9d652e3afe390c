import { getRequiredBytes } from '@/core/downloads/getRequiredBytes';
import {
  buildAlbum,
  downloadProduct,
  launchMemberApp,
  launchWithDownload,
  listContainerPaths,
  listDownloadedTrackIds,
  listPartialFilePaths,
  listTransferStates,
  setBodyMode,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { getUsedBytes } from '@test/fakes/createFakeFileStorage';
import { flushPromises } from '@test/flushPromises';

const STORAGE_FULL = { status: 'failed', reason: 'storageFull' };

/** Leaves the free space that `fileCount` hi-res files require, plus `extraBytes`. */
function limitFreeSpace(app, fileCount, extraBytes = 0) {
  const [{ downloadBytes, trackIds }] = app.purchasesStore.getState().products;
  const fileBytes = downloadBytes.hiRes / trackIds.length;
  const { disk } = app.phone;
  disk.capacityBytes =
    getUsedBytes(disk) + getRequiredBytes(fileCount * fileBytes, fileBytes) + extraBytes;
}

test('starts no task when the file would leave too little room for playback', async () => {
  const app = await launchMemberApp();
  limitFreeSpace(app, 1, -1);

  await downloadProduct(app);

  expect(listTransferStates(app)).toEqual([STORAGE_FULL]);
  expect(app.phone.downloadSession.startedTrackIds).toEqual([]);
});

test('counts the bytes that running tasks have yet to write', async () => {
  const app = await launchMemberApp({ products: [buildAlbum('product-1', 2)] });
  await setBodyMode(app, 'silent');
  limitFreeSpace(app, 1);

  await downloadProduct(app);

  expect(listTransferStates(app)).toMatchObject([{ status: 'running' }, STORAGE_FULL]);
});

test('reserves no space for the task of a failed transfer', async () => {
  const app = await launchWithDownload('stalled', {
    products: [buildProduct(), buildProduct({ id: 'product-2' })],
  });
  await jest.runAllTimersAsync();
  limitFreeSpace(app, 1);

  await downloadProduct(app, 'product-2');

  expect(listTransferStates(app)).toMatchObject([{ status: 'failed' }, { status: 'running' }]);
});

test('fails without a retry when the disk fills during a transfer', async () => {
  const app = await launchWithDownload('stalled');
  app.phone.disk.capacityBytes = getUsedBytes(app.phone.disk);

  await setBodyMode(app, 'complete');

  expect(listTransferStates(app)).toEqual([STORAGE_FULL]);
  expect(listPartialFilePaths(app)).toEqual([]);
});

test('reports a disk that has no room for the metadata of a received file', async () => {
  const app = await launchWithDownload('silent');
  const [{ downloadBytes }] = app.purchasesStore.getState().products;
  app.phone.disk.capacityBytes = downloadBytes.hiRes;

  await setBodyMode(app, 'complete');
  await jest.runAllTimersAsync();

  expect(listTransferStates(app)).toEqual([STORAGE_FULL]);
});

test('succeeds on a retry after the downloads are deleted from a full disk', async () => {
  const app = await launchWithDownload('complete', {
    products: [buildProduct(), buildProduct({ id: 'second' })],
  });
  limitFreeSpace(app, 0);
  await downloadProduct(app, 'second');
  expect(listTransferStates(app)).toEqual([STORAGE_FULL]);

  await app.downloadService.deleteDownloads(['product-1']);
  app.downloadService.retryTransfers({});
  await flushPromises();

  expect(listDownloadedTrackIds(app)).toEqual(['second-1']);
});

test('deletes downloads when neither a file nor a stored value can be written', async () => {
  const app = await launchWithDownload();
  app.phone.disk.capacityBytes = 0;
  jest.spyOn(app.phone.keyValueStorage, 'multiSet').mockRejectedValue(new Error('Disk is full'));

  await app.downloadService.deleteDownloads(['product-1']);

  expect(listContainerPaths(app)).toEqual([]);
});
