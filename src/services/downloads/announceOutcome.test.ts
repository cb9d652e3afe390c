import {
  buildAlbum,
  launchMemberApp,
  launchWithDownload,
  setBodyMode,
  TOTAL_BACKOFF_MS,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

const products = [buildAlbum('product-1', 3), buildProduct({ id: 'second' })];

test('announces a finished album once, with the success haptic', async () => {
  const { platform } = await launchWithDownload('complete', { products });

  expect(platform.announceToScreenReader.mock.calls).toEqual([['Harbour Lights downloaded']]);
  expect(platform.haptics.trigger.mock.calls).toEqual([['success']]);
});

test('names the track while its album is incomplete', async () => {
  const { downloadService, platform } = await launchMemberApp({ products });

  await downloadService.downloadTracks(['product-1-2']);
  await flushPromises();

  expect(platform.announceToScreenReader.mock.calls).toEqual([['Harbour Lights 2 downloaded']]);
});

test('reports a failed album once, with the refusal haptic', async () => {
  const { platform, snackbarStore } = await launchWithDownload('reset', { products });

  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

  expect(snackbarStore.getState().message).toEqual({
    kind: 'error',
    text: "Couldn't download “Harbour Lights”",
  });
  expect(platform.haptics.trigger.mock.calls).toEqual([['medium']]);
});

test('announces a backlog once, when it has finished', async () => {
  const { downloadService, platform } = await launchMemberApp({ products });

  await downloadService.downloadBacklog(['product-1', 'second']);
  await flushPromises();

  expect(platform.announceToScreenReader.mock.calls).toEqual([['Downloads finished']]);
});

test('counts the failed products of a backlog', async () => {
  const { downloadService, phone, snackbarStore } = await launchMemberApp({ products });
  phone.disk.capacityBytes = 0;

  await downloadService.downloadBacklog(['product-1', 'second']);
  await flushPromises();

  expect(snackbarStore.getState().message.text).toBe("Couldn't download 2 purchases");
});

test('gives no haptic in the background', async () => {
  const app = await launchWithDownload('stalled');
  app.platform.foregroundMonitor.setForeground(false);

  await setBodyMode(app, 'complete');

  expect(app.platform.haptics.trigger).not.toHaveBeenCalled();
});
