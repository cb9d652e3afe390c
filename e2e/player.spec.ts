import type { Page } from '@playwright/test';

import { tapButton, tapTab } from './steps/controls';
import { startReorderDrag } from './steps/startReorderDrag';
import { expect, test } from './support/fixtures';

const getPlayer = (page: Page) => page.getByRole('dialog', { name: 'Now Playing' });
const getQueue = (page: Page) => page.getByRole('dialog', { name: 'Queue' });
const getTitle = (page: Page) => getPlayer(page).getByRole('heading');
const getMiniPlayer = (page: Page) => page.getByRole('button', { name: /^Now playing/ });

function tapPlayerButton(page: Page, name: string) {
  return tapButton(getPlayer(page), name);
}

async function tapSeekBar(page: Page, widthRatio: number) {
  const seekBar = getPlayer(page).getByRole('slider');
  const { width, height } = await seekBar.boundingBox();
  await seekBar.tap({ position: { x: width * widthRatio, y: height / 2 } });
}

function expectUpcomingTitles(page: Page, titles: string[]) {
  return expect(getQueue(page).getByRole('button', { name: /Marlow & Fen/ })).toContainText(titles);
}

test.beforeEach(async ({ app, page, device }) => {
  await app.open({ musicPermission: 'granted' });
  await tapTab(page, 'Library');
  await tapTab(page, 'Albums');
  await tapButton(page, /^Glasshouse/);
  await tapButton(page, 'Play all');
  await getMiniPlayer(page).tap();
  await device.expectMediaToAdvance();
});

test('the next track plays when the current one ends', async ({ page, device }) => {
  await tapSeekBar(page, 0.97);

  await expect(getTitle(page)).toHaveText('Fern Light');
  await device.expectMediaToAdvance();
});

test('the queue and the position come back paused after a restart', async ({
  app,
  page,
  device,
}) => {
  await tapPlayerButton(page, 'Next track');
  await device.expectMediaToAdvance();
  await tapPlayerButton(page, 'Pause');
  await tapSeekBar(page, 0.5);
  const seekBar = getPlayer(page).getByRole('slider');
  await expect(seekBar).toHaveAttribute('aria-valuetext', /^0:2\d/);
  const positionText = await seekBar.getAttribute('aria-valuetext');

  await app.restart();
  await getMiniPlayer(page).tap();

  await expect(getTitle(page)).toHaveText('Fern Light');
  await expect(seekBar).toHaveAttribute('aria-valuetext', positionText);
  expect(await device.getMediaState()).toMatchObject({ isPlaying: false });

  await tapPlayerButton(page, 'Play');
  await device.expectMediaToAdvance();
  expect(await device.getMediaPositionMs()).toBeGreaterThan(20_000);
  await tapPlayerButton(page, 'Queue');
  await expectUpcomingTitles(page, ['Under the Vine', 'Evening Watering', 'Winter Seedlings']);
});

test('a track dragged to the top of the queue plays next', async ({ page, touch, device }) => {
  const getHandle = (title: string) =>
    getQueue(page).getByRole('button', { name: `Reorder ${title}` });
  await tapPlayerButton(page, 'Queue');

  await startReorderDrag({ touch, device }, getHandle('Evening Watering'));
  await touch.moveTo(getHandle('Fern Light'));
  await touch.release();

  await expectUpcomingTitles(page, ['Evening Watering', 'Fern Light', 'Under the Vine']);
  await tapButton(page, 'Close queue');
  await tapPlayerButton(page, 'Next track');
  await expect(getTitle(page)).toHaveText('Evening Watering');
  await device.expectMediaToAdvance();
});

test('dragging the player down closes it while the music continues', async ({
  page,
  touch,
  device,
}) => {
  await touch.drag(getTitle(page), { deltaY: 200 });

  await expect(page.getByLabel('Now Playing', { exact: true })).not.toBeAttached();
  await device.expectMediaToAdvance();
});

test('the player springs back after a short drag', async ({ page, touch }) => {
  const getPlayerTop = async () => (await getPlayer(page).boundingBox()).y;
  await touch.press(getTitle(page));
  await touch.moveTo({ deltaY: 90 });
  await expect.poll(getPlayerTop).toBeGreaterThan(50);

  await touch.release();

  await expect.poll(getPlayerTop).toBe(0);
});

test('swiping the mini player up opens the player', async ({ page, touch }) => {
  await tapPlayerButton(page, 'Close player');
  await expect(page.getByLabel('Now Playing', { exact: true })).not.toBeAttached();

  await touch.drag(getMiniPlayer(page), { deltaY: -90 });

  await expect(getTitle(page)).toHaveText('Glasshouse');
});

test('swiping the cover page to the left shows the lyrics', async ({ page, touch }) => {
  const addButton = getPlayer(page).getByRole('button', { name: 'Add to playlist' });

  await touch.drag(addButton, { deltaX: -300 }, { releaseDelayMs: 0 });

  await expect(page.getByRole('button', { name: 'Hide lyrics' })).toBeInViewport();
});

test('dragging the seek bar seeks without changing the page', async ({ page, touch, device }) => {
  await tapPlayerButton(page, 'Pause');
  await tapSeekBar(page, 0.8);

  await touch.drag(getPlayer(page).getByRole('slider'), { deltaX: -190 }, { releaseDelayMs: 0 });

  await expect.poll(() => device.getMediaPositionMs()).toBe(0);
  await expect(getTitle(page)).toBeInViewport({ ratio: 1 });
});
