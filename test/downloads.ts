import type { Transfer, TransferTask } from '@/core/downloads/transfer';
import { RETRY_DELAYS_MS } from '@/core/downloads/transitions';
import type { ConnectionType } from '@/platform/networkMonitor';
import type { Settings } from '@/stores/settingsStore';
import { selectTransfers } from '@/stores/transferStore';

import type { FixturePurchase } from '../dev/fixtures/fixtureTypes';
import { buildAccount, buildCatalogTracks, buildProduct } from './factories';
import type { BodyMode } from './fakes/createFakeFileDownloader';
import { flushPromises } from './flushPromises';
import { launchTestApp, type TestApp, type TestAppOptions } from './launchTestApp';

export const TOTAL_BACKOFF_MS = RETRY_DELAYS_MS.reduce((sum, delayMs) => sum + delayMs);

/** A hi-res album whose tracks are `<id>-1`, `<id>-2` and so on. */
export function buildAlbum(id: string, trackCount: number) {
  const trackIds = Array.from({ length: trackCount }, (_, index) => `${id}-${index + 1}`);
  return buildProduct({ id, type: 'hiResAlbum', title: 'Harbour Lights', trackIds });
}

/** Launches as a signed-in member who by default owns the single `product-1`. */
export function launchMemberApp(options: TestAppOptions = {}) {
  return launchTestApp({ isSignedIn: true, products: [buildProduct()], ...options });
}

/** Runs the download as far as it gets without a timer: to its end, unless a test hinders it. */
export async function downloadProduct(app: TestApp, productId = 'product-1') {
  await app.downloadService.downloadProduct(productId);
  await flushPromises();
}

export function listContainerPaths({ phone }: TestApp) {
  return [...phone.disk.documents.keys()].filter((path) => path.endsWith('.otd')).sort();
}

export function listPartialFilePaths({ phone }: TestApp) {
  return [...phone.disk.documents.keys()].filter((path) => path.startsWith('transfers/'));
}

export function listDownloadedTrackIds({ downloadStore }: TestApp) {
  return [...downloadStore.getState().products.values()].flatMap(({ files }) => [...files.keys()]);
}

export function listTransferStates({ transferStore }: TestApp) {
  return selectTransfers(transferStore.getState()).map(({ state }) => state);
}

export function listFailureCounts(app: TestApp) {
  return selectTransfers(app.transferStore.getState()).map(({ failureCount }) => failureCount);
}

export function getDownload({ downloadStore }: TestApp, productId = 'product-1') {
  return downloadStore.getState().products.get(productId);
}

export function buildTask(fields: Partial<TransferTask> = {}): TransferTask {
  return {
    id: 'task-1',
    bytes: 1_000,
    format: { quality: 'hiRes' },
    productType: 'hiResSingle',
    grantedAt: 0,
    allowsMeteredConnection: false,
    ...fields,
  };
}

export function buildTransfer(fields: Partial<Transfer> = {}): Transfer {
  return {
    trackId: 'product-1-1',
    productId: 'product-1',
    quality: 'hiRes',
    priority: 'requested',
    queuePosition: 0,
    failureCount: 0,
    nextAttemptAt: 0,
    state: { status: 'queued' },
    ...fields,
  };
}

/** Launches the app with `product-1` downloaded, or as far as `bodyMode` lets it get. */
export async function launchWithDownload(
  bodyMode: BodyMode = 'complete',
  options: TestAppOptions = {},
) {
  const app = await launchMemberApp(options);
  app.platform.fileDownloader.setBodyMode(bodyMode);
  await downloadProduct(app);
  return app;
}

export async function setBodyMode(app: TestApp, mode: BodyMode, trackId?: string) {
  app.platform.fileDownloader.setBodyMode(mode, trackId);
  await flushPromises();
}

export async function setConnectionType(app: TestApp, connectionType: ConnectionType) {
  app.platform.networkMonitor.setConnectionType(connectionType);
  await flushPromises();
}

export async function updateSettings(app: TestApp, changes: Partial<Settings>) {
  app.settingsStore.getState().updateSettings(changes);
  await flushPromises();
}

export async function refreshPurchases(app: TestApp) {
  await app.purchasesService.refresh();
  await flushPromises();
}

/** Changes what the store offers, and lets the app read it. */
export async function replacePurchases(
  app: TestApp,
  products: FixturePurchase[],
  tracks = products.flatMap(buildCatalogTracks),
) {
  Object.assign(app.server.data, { products, tracks });
  await refreshPurchases(app);
}

export async function switchMember(app: TestApp, memberId: string) {
  await app.sessionService.signOut();
  app.server.data.account = buildAccount({ memberId });
  await app.signInService.signIn();
  await flushPromises();
}

/** Relaunches with a scan of the downloads that ends in `finishScan`. */
export async function relaunchWithPendingScan(app: TestApp) {
  const storage = app.platform.documentStorage;
  let resumeScan = () => {};
  const scanResumption = new Promise<void>((resolve) => (resumeScan = resolve));
  const listDirectory = (path: string) => scanResumption.then(() => storage.listDirectory(path));

  function finishScan() {
    resumeScan();
    return flushPromises();
  }
  return {
    ...(await app.relaunch({ documentStorage: { ...storage, listDirectory } })),
    finishScan,
  };
}
