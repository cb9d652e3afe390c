import { RETRY_DELAYS_MS } from '@/core/downloads/transitions';
import { selectTransfers } from '@/stores/transferStore';

import { buildProduct } from './factories';
import { flushPromises } from './flushPromises';
import { launchTestApp, type TestAppOptions } from './launchTestApp';

type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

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

export function getDownload({ downloadStore }: TestApp, productId = 'product-1') {
  return downloadStore.getState().products.get(productId);
}
