import { expect, type Page } from '@playwright/test';

import { downloadProduct } from './downloadProduct';

/** From Home, downloads the demo catalog's video clip and opens it in Purchases. */
export async function openClip(page: Page) {
  await downloadProduct(page, 'august-wires');
  await page.getByRole('button', { name: /^Purchases/ }).tap();
  await page.getByRole('tab', { name: 'Video' }).tap();
  await page.getByRole('button', { name: /^August Wires/ }).tap();
  await expect(page.getByRole('button', { name: 'Close video' })).toBeVisible();
}
