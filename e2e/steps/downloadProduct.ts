import { expect, type Page } from '@playwright/test';

import { getButton, tapButton } from './controls';

export const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a product from the open Purchases or Carry-over screen, and waits until it is saved. */
export async function downloadProduct(page: Page, title: string) {
  await tapButton(page, `Download ${title}`);
  await expectDownloaded(page, title);
}

export async function expectDownloaded(page: Page, title: string) {
  await expect(getButton(page, `${title} downloaded`)).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

/** The row of a product. A tap downloads it, or plays it once it is downloaded. */
export function getProductRow(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }), hasText: ' · ' });
}
