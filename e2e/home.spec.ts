import type { Page } from '@playwright/test';

import { getButton, tapButton } from './steps/controls';
import { startReorderDrag } from './steps/startReorderDrag';
import { expect, test } from './support/fixtures';

function getTiles(page: Page) {
  return getButton(page, /^(Purchases|Library|Playlists|Artist News|Carry-over|Settings),/);
}

function getEditableTiles(page: Page) {
  return getButton(page, /^Move /);
}

/** The grid ignores touches until it has measured its tiles and positioned each one absolutely. */
function waitForGridLayout(page: Page) {
  const positionedViews = page.locator('[style*="position: absolute"]');
  return expect(positionedViews.filter({ hasText: /^Purchases/ })).toBeVisible();
}

async function getHandleTop(page: Page, tileKey: string) {
  return (await page.getByTestId(`${tileKey}-drag-handle`).boundingBox()).y;
}

test('acceptance 10: a hidden and a moved tile keep their layout after a restart', async ({
  app,
  page,
  touch,
  device,
}) => {
  await app.open();
  await tapButton(page, 'Edit menu');
  await waitForGridLayout(page);

  await tapButton(page, 'Hide Artist News');
  await expect(getButton(page, 'Show Artist News')).toBeVisible();
  // Carry-over slides across the handle of Playlists, and would receive the touch.
  const rowTop = await getHandleTop(page, 'playlists');
  await expect.poll(() => getHandleTop(page, 'carryOver')).toBeCloseTo(rowTop, 0);
  await startReorderDrag({ touch, device }, page.getByTestId('playlists-drag-handle'));
  await touch.moveTo(page.getByTestId('purchases-drag-handle'));
  await touch.release();
  await expect(getEditableTiles(page).first()).toContainText('Playlists');
  await tapButton(page, 'Done');
  await app.restart();

  await expect(getTiles(page)).toHaveText([
    /^Playlists/,
    /^Purchases/,
    /^Library/,
    /^Carry-over/,
    /^Settings/,
  ]);
});

test('a long press opens edit mode, where a long press drags a tile', async ({
  app,
  page,
  touch,
  device,
}) => {
  await app.open();
  await touch.press(getTiles(page).first());
  await expect(page.getByRole('heading', { name: 'Edit menu' })).toBeVisible();
  await touch.release();
  await waitForGridLayout(page);
  const tiles = getEditableTiles(page);

  await startReorderDrag({ touch, device }, tiles.last());
  await touch.moveTo(tiles.first());
  await touch.release();

  await expect(tiles.first()).toContainText('Settings');
});
