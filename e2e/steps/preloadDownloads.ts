import type { Page } from '@playwright/test';

import { DOWNLOAD_TIMEOUT_MS } from './downloadProduct';

/** Downloads through the service, from any screen, and waits until every track is playable. */
export async function preloadDownloads(page: Page, productIds: string[]) {
  await waitForPurchases(page);
  await page.evaluate(
    (ids) => Promise.all(ids.map((id) => preview.services.downloadService.downloadProduct(id))),
    productIds,
  );
  await page.waitForFunction(
    (ids) =>
      preview.services.libraryStore
        .getState()
        .sources.storeTracks.filter((track) => ids.includes(track.productId))
        .every((track) => track.availability === 'playable'),
    productIds,
    { timeout: DOWNLOAD_TIMEOUT_MS },
  );
}

export function waitForPurchases(page: Page) {
  return page.waitForFunction(
    () => preview.services.libraryStore.getState().sources.storeTracks.length > 0,
  );
}
