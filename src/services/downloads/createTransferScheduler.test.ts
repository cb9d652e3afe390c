import { FIRST_BYTE_TIMEOUT_MS, STALL_TIMEOUT_MS } from '@/core/downloads/hasStalled';
import { MAX_ACTIVE_TRANSFERS } from '@/core/downloads/planTransitions';
import { RETRY_DELAYS_MS } from '@/core/downloads/transitions';
import { selectUsedBytes } from '@/stores/downloadStore';
import { selectTransfers } from '@/stores/transferStore';
import {
  buildAlbum,
  downloadProduct,
  getDownload,
  launchMemberApp,
  launchWithDownload,
  listDownloadedTrackIds,
  listFailureCounts,
  listPartialFilePaths,
  listTransferStates,
  setBodyMode,
  setConnectionType,
  TOTAL_BACKOFF_MS,
  updateSettings,
} from '@test/downloads';
import { buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

/** Asserts that the downloaded bytes crossed the network exactly once, over Wi-Fi. */
function expectEachByteTransferredOnce(app) {
  const usedBytes = selectUsedBytes(app.downloadStore.getState());
  expect(usedBytes).toBeGreaterThan(0);
  expect(app.phone.downloadSession.transferredBytes).toMatchObject({
    unmetered: usedBytes,
    metered: 0,
  });
}

describe('Wi-Fi only', () => {
  test('keeps a download queued on cellular', async () => {
    const app = await launchWithDownload('complete', { connectionType: 'metered' });

    expect(listTransferStates(app)).toEqual([{ status: 'queued' }]);
  });

  test('downloads on cellular when wifiOnly is switched off', async () => {
    const app = await launchWithDownload('stalled');
    await setConnectionType(app, 'metered');
    await setBodyMode(app, 'complete');

    await updateSettings(app, { wifiOnly: false });

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test.each(['metered', 'offline'])(
    'continues from its offset after being %s',
    async (connectionType) => {
      const app = await launchWithDownload('stalled');
      await setConnectionType(app, connectionType);
      await setBodyMode(app, 'complete');

      await setConnectionType(app, 'unmetered');

      expectEachByteTransferredOnce(app);
    },
  );

  test('moves no further byte when wifiOnly is switched on over cellular', async () => {
    const app = await launchWithDownload('stalled', { connectionType: 'metered' });
    await updateSettings(app, { wifiOnly: false });
    const { transferredBytes } = app.phone.downloadSession;
    const meteredBytes = transferredBytes.metered;

    await updateSettings(app, { wifiOnly: true });
    await setBodyMode(app, 'complete');

    expect(transferredBytes.metered).toBe(meteredBytes);
  });

  test('moves no byte when cellular takes over while the app is not running', async () => {
    const app = await launchWithDownload('stalled');
    await updateSettings(app, { wifiOnly: false });
    await updateSettings(app, { wifiOnly: true });

    app.phone.connectionType = 'metered';
    await setBodyMode(app, 'complete');

    expect(app.phone.downloadSession.transferredBytes.metered).toBe(0);
  });
});

describe('stalls', () => {
  test('times out a body that stops arriving while the other 299 tracks finish', async () => {
    const products = Array.from({ length: 30 }, (_, index) => buildAlbum(`album-${index}`, 10));
    const app = await launchMemberApp({ products });
    await setBodyMode(app, 'stalled', 'album-0-1');
    await app.downloadService.downloadBacklog(products.map(({ id }) => id));

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + RETRY_DELAYS_MS[0]);

    expect(listDownloadedTrackIds(app)).toHaveLength(299);
    expect(selectTransfers(app.transferStore.getState())).toMatchObject([
      { failureCount: 1, state: { status: 'running' } },
    ]);
  });

  test('resumes a stalled body from its offset', async () => {
    const app = await launchWithDownload('stalled');
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    await setBodyMode(app, 'complete');
    await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]);

    expectEachByteTransferredOnce(app);
  });

  test.each(['stalled', 'silent'])('fails a body that stays %s', async (bodyMode) => {
    const app = await launchWithDownload(bodyMode);

    await jest.advanceTimersByTimeAsync(4 * FIRST_BYTE_TIMEOUT_MS + TOTAL_BACKOFF_MS);

    expect(listTransferStates(app)).toMatchObject([{ status: 'failed', reason: 'error' }]);
  });

  test('finishes a body that advances between its many stalls', async () => {
    const app = await launchWithDownload('stalled');
    for (const fraction of [0.6, 0.7, 0.8, 0.9, 0.95]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + RETRY_DELAYS_MS.at(-1));
      app.platform.fileDownloader.setPartialBodyFraction(fraction);
    }

    await setBodyMode(app, 'complete');

    expectEachByteTransferredOnce(app);
  });

  test('fails a body that stalls and then restarts from zero every time', async () => {
    const app = await launchWithDownload('stalled');

    for (let restartCount = 0; restartCount < RETRY_DELAYS_MS.length; restartCount++) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + TOTAL_BACKOFF_MS);
      await setBodyMode(app, 'reset');
      await setBodyMode(app, 'stalled');
    }

    expect(listTransferStates(app)).toEqual([{ status: 'failed', reason: 'error' }]);
  });

  test('does not count the time in the background as a stall', async () => {
    const app = await launchWithDownload('stalled');
    app.platform.foregroundMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(FIRST_BYTE_TIMEOUT_MS);

    app.platform.foregroundMonitor.setForeground(true);
    await flushPromises();

    expect(listFailureCounts(app)).toEqual([0]);
  });
});

describe('a transfer that failed by stalling', () => {
  const exhaustRetries = () =>
    jest.advanceTimersByTimeAsync(4 * FIRST_BYTE_TIMEOUT_MS + TOTAL_BACKOFF_MS);

  async function launchWithFailedTransfer() {
    const app = await launchWithDownload('stalled');
    await exhaustRetries();
    return app;
  }

  async function retryWithCompleteBody(app) {
    await setBodyMode(app, 'complete');
    app.downloadService.retryTransfers({});
    await flushPromises();
  }

  test('receives nothing before Retry', async () => {
    const app = await launchWithFailedTransfer();

    await setBodyMode(app, 'complete');

    expect([...app.phone.downloadSession.tasks.values()]).toMatchObject([{ state: 'paused' }]);
  });

  test('resumes from its offset on Retry', async () => {
    const app = await launchWithFailedTransfer();

    await retryWithCompleteBody(app);

    expectEachByteTransferredOnce(app);
  });

  test('stays failed after a relaunch', async () => {
    const app = await (await launchWithFailedTransfer()).relaunch();

    expect(listTransferStates(app)).toMatchObject([{ status: 'failed' }]);
  });

  test('resumes from its offset on Retry after a relaunch', async () => {
    const app = await (await launchWithFailedTransfer()).relaunch();

    await retryWithCompleteBody(app);

    expectEachByteTransferredOnce(app);
  });

  test('drops a task that was lost while the app was not running', async () => {
    const app = await launchWithFailedTransfer();

    app.phone.downloadSession.tasks.clear();

    expect(listTransferStates(await app.relaunch())).toEqual([
      { status: 'failed', reason: 'error' },
    ]);
  });

  test('starts a new task on Retry when the quality has changed', async () => {
    const app = await launchWithFailedTransfer();
    await updateSettings(app, { preferHiRes: false });

    await retryWithCompleteBody(app);

    expect(getDownload(app).files.get('product-1-1').format.quality).toBe('k320');
  });

  test('discards a task that receives nothing after Retry', async () => {
    const app = await launchWithFailedTransfer();

    app.downloadService.retryTransfers({});
    await exhaustRetries();

    expect(app.phone.downloadSession.tasks.size).toBe(0);
  });

  test('deletes its partial file when it is dismissed', async () => {
    const app = await launchWithFailedTransfer();

    app.downloadService.clearFailedTransfers();
    await flushPromises();

    expect(listPartialFilePaths(app)).toEqual([]);
  });
});

describe('with frozen timers', () => {
  test('works through a queue that is longer than MAX_ACTIVE_TRANSFERS', async () => {
    const app = await launchWithDownload('stalled', { products: [buildAlbum('product-1', 50)] });
    app.platform.foregroundMonitor.setForeground(false);

    await setBodyMode(app, 'complete');

    expect(listDownloadedTrackIds(app)).toHaveLength(50);
  });

  test('finishes a backlog after an outage has put every transfer in a backoff', async () => {
    const products = Array.from({ length: 30 }, (_, index) => buildAlbum(`album-${index}`, 10));
    const app = await launchMemberApp({ products });
    app.platform.foregroundMonitor.setForeground(false);
    app.server.setResponseMode('offline');
    await app.downloadService.downloadBacklog(products.map(({ id }) => id));
    await flushPromises();
    expect(listFailureCounts(app)).toEqual(Array(300).fill(1));

    app.server.setResponseMode('normal');
    await app.platform.backgroundTimer.advanceTime(RETRY_DELAYS_MS[0]);

    expect(listDownloadedTrackIds(app)).toHaveLength(300);
  });

  test('makes all three retries', async () => {
    const app = await launchWithDownload('reset');
    app.platform.foregroundMonitor.setForeground(false);

    await app.platform.backgroundTimer.advanceTime(TOTAL_BACKOFF_MS);

    expect(app.phone.downloadSession.startedTrackIds).toHaveLength(4);
  });

  test('stops the background timer when no backoff remains', async () => {
    const app = await launchWithDownload('reset');
    await setBodyMode(app, 'stalled');

    await app.platform.backgroundTimer.advanceTime(2 * RETRY_DELAYS_MS[0]);

    expect(app.platform.backgroundTimer.pendingWaits.size).toBe(0);
  });

  test('ends a backoff on returning to the foreground', async () => {
    const app = await launchWithDownload('reset');
    app.platform.foregroundMonitor.setForeground(false);
    await setBodyMode(app, 'complete');
    jest.setSystemTime(Date.now() + RETRY_DELAYS_MS[0]);

    app.platform.foregroundMonitor.setForeground(true);
    await flushPromises();

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });
});

describe('order', () => {
  async function launchWithBacklog() {
    const app = await launchMemberApp({ products: [buildAlbum('album', 40), buildProduct()] });
    await setBodyMode(app, 'stalled');
    await app.downloadService.downloadBacklog(['album', 'product-1']);
    await flushPromises();
    return app;
  }

  test('gives the operating system at most MAX_ACTIVE_TRANSFERS tasks', async () => {
    const app = await launchWithBacklog();

    expect(app.phone.downloadSession.tasks.size).toBe(MAX_ACTIVE_TRANSFERS);
  });

  test('downloads a tapped product ahead of the backlog', async () => {
    const app = await launchWithBacklog();
    await setBodyMode(app, 'complete', 'product-1-1');

    await downloadProduct(app);

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test('keeps the bytes of the backlog that a tapped product paused', async () => {
    const app = await launchWithBacklog();
    await downloadProduct(app);

    await setBodyMode(app, 'complete');

    expectEachByteTransferredOnce(app);
  });

  test('starts the next task before it lets iOS suspend the app', async () => {
    const app = await launchWithBacklog();
    const { acknowledgeTask } = app.platform.fileDownloader;
    acknowledgeTask.mockImplementation(() => app.phone.downloadSession.tasks.size);

    await setBodyMode(app, 'complete', 'album-1');

    expect(acknowledgeTask).toHaveReturnedWith(MAX_ACTIVE_TRANSFERS);
  });
});
