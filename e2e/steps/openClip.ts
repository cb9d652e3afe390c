import { expect, type Page } from '@playwright/test';

import { getButton, tapTab } from './controls';
import { downloadProduct, getProductRow } from './downloadProduct';
import { openHomeTile } from './openHomeTile';

const CLIP_TITLE = 'August Wires';

/** From Home, downloads the demo catalog's video clip in Purchases and opens it. */
export async function openClip(page: Page) {
  await openHomeTile(page, 'Purchases');
  await tapTab(page, 'Video');
  await downloadProduct(page, CLIP_TITLE);
  await getProductRow(page, CLIP_TITLE).tap();
  await expect(getButton(page, 'Close video')).toBeVisible();
}
