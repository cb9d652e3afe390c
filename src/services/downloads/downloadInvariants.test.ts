import fc from 'fast-check';

import { getPartialFilePath } from '@/core/downloads/downloadPaths';
import { getTask } from '@/core/downloads/transfer';
import { selectTransfers } from '@/stores/transferStore';
import {
  buildAlbum,
  getDownload,
  launchMemberApp,
  listContainerPaths,
  listDownloadedTrackIds,
  listPartialFilePaths,
  setBodyMode,
  setConnectionType,
} from '@test/downloads';
import { flushPromises } from '@test/flushPromises';

const SEED = 20_270_108;
const RUN_COUNT = 100;
// The large album exceeds MAX_ACTIVE_TRANSFERS.
const PRODUCTS = [buildAlbum('single', 1), buildAlbum('small', 3), buildAlbum('large', 22)];

/** Each takes the model `{ app, requestedTrackIds }` and one of its `values`. */
const COMMANDS = {
  download: {
    values: PRODUCTS,
    async run({ app, requestedTrackIds }, { id, trackIds }) {
      trackIds.forEach((trackId) => requestedTrackIds.add(trackId));
      await app.downloadService.downloadProduct(id);
    },
  },
  downloadAll: {
    async run({ app, requestedTrackIds }) {
      PRODUCTS.flatMap(({ trackIds }) => trackIds).forEach((id) => requestedTrackIds.add(id));
      await app.downloadService.downloadBacklog(PRODUCTS.map(({ id }) => id));
    },
  },
  upgrade: { values: PRODUCTS, run: ({ app }, { id }) => app.downloadService.upgradeProduct(id) },
  cancel: {
    values: PRODUCTS,
    async run({ app, requestedTrackIds }, { id, trackIds }) {
      app.downloadService.cancelTransfers({ productId: id });
      await flushPromises();
      const isCancelled = (trackId) => !getDownload(app, id)?.files.has(trackId);
      trackIds.filter(isCancelled).forEach((trackId) => requestedTrackIds.delete(trackId));
    },
  },
  remove: {
    values: PRODUCTS,
    async run({ app, requestedTrackIds }, { id, trackIds }) {
      trackIds.forEach((trackId) => requestedTrackIds.delete(trackId));
      await app.downloadService.deleteDownloads([id]);
    },
  },
  retryAll: { run: ({ app }) => app.downloadService.retryTransfers({}) },
  setConnectionType: {
    values: ['unmetered', 'metered', 'offline'],
    run: ({ app }, connectionType) => app.platform.networkMonitor.setConnectionType(connectionType),
  },
  setForeground: {
    values: [true, false],
    run: ({ app }, isForeground) => app.platform.foregroundMonitor.setForeground(isForeground),
  },
  changeSettings: {
    values: [
      { wifiOnly: true },
      { wifiOnly: false },
      { preferHiRes: true },
      { preferHiRes: false },
    ],
    run: ({ app }, changes) => app.settingsStore.getState().updateSettings(changes),
  },
  setBodyMode: {
    values: ['complete', 'stalled', 'reset', 'truncated', 'zeroed', 'silent'],
    run: ({ app }, mode) => app.platform.fileDownloader.setBodyMode(mode),
  },
  setResponseMode: {
    values: ['normal', 'offline', 'unresponsive'],
    run: ({ app }, mode) => app.server.setResponseMode(mode),
  },
  setCapacity: {
    values: [0, 64_000_000_000],
    run: ({ app }, capacityBytes) => Object.assign(app.phone.disk, { capacityBytes }),
  },
  advanceTime: {
    values: [1_000, 10_000, 70_000],
    run: (_model, durationMs) => jest.advanceTimersByTimeAsync(durationMs),
  },
  relaunch: {
    values: ['complete', 'stalled', 'reset'],
    async run(model, bodyModeWhileNotRunning) {
      await flushPromises();
      model.app.platform.fileDownloader.detachTasks();
      await setBodyMode(model.app, bodyModeWhileNotRunning);
      model.app = await model.app.relaunch();
    },
  },
};

// The next command runs after `microtaskCount` microtasks, so it can interrupt any asynchronous step.
const stepArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { values = [undefined] }]) =>
    fc.record({
      name: fc.constant(name),
      value: fc.constantFrom(...values),
      microtaskCount: fc.nat(300),
    }),
  ),
);

async function runSteps(steps) {
  const model = {
    app: await launchMemberApp({ products: PRODUCTS }),
    requestedTrackIds: new Set(),
  };
  for (const { name, value, microtaskCount } of steps) {
    await COMMANDS[name].run(model, value);
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }
  model.app.platform.foregroundMonitor.setForeground(true);
  await setConnectionType(model.app, 'unmetered');
  await jest.runAllTimersAsync();
  return model;
}

test('every download ends downloaded, failed or removed, and the state agrees with the files', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const { app, requestedTrackIds } = await runSteps(steps);

      const transfers = selectTransfers(app.transferStore.getState());
      const files = [...app.downloadStore.getState().products.values()].flatMap((download) => [
        ...download.files.values(),
      ]);
      expect(transfers.filter(({ state }) => state.status !== 'failed')).toEqual([]);
      expect(
        new Set([...listDownloadedTrackIds(app), ...transfers.map(({ trackId }) => trackId)]),
      ).toEqual(requestedTrackIds);
      expect(files.map(({ path }) => path).sort()).toEqual(listContainerPaths(app));
      const keptTaskIds = transfers.flatMap((transfer) => getTask(transfer)?.id ?? []).sort();
      expect(listPartialFilePaths(app).sort()).toEqual(keptTaskIds.map(getPartialFilePath));
      expect([...app.phone.downloadSession.tasks.keys()].sort()).toEqual(keptTaskIds);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
