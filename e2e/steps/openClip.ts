import { expect, type Page } from '@playwright/test';

import { downloadProduct, getProductRow } from './downloadProduct';

const CLIP_TITLE = 'August Wires';

/** From Home, downloads the demo catalog's video clip in Purchases and opens it. */
export async function openClip(page: Page) {
  await page.getByRole('button', { name: /^Purchases/ }).tap();
  await page.getByRole('tab', { name: 'Video' }).tap();
  await downloadProduct(page, CLIP_TITLE);
  await getProductRow(page, CLIP_TITLE).tap();
  await expect(page.getByRole('button', { name: 'Close video' })).toBeVisible();
}
