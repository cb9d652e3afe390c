import type { Page } from '@playwright/test';

import { buildLyricLines } from '../dev/catalog/music/buildLyricLines';
import { ANOTHER_MILE_OF_SKY } from '../dev/catalog/music/compositions/anotherMileOfSky';
import { ROOM_504 } from '../dev/catalog/music/compositions/room504';
import { tapButton } from './steps/controls';
import { downloadProduct, getProductRow } from './steps/downloadProduct';
import {
  addLyricsFile,
  DEVICE_TRACK_IDS,
  getLyricLine,
  openLyrics,
  openTrackLyrics,
} from './steps/lyrics';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

/** Far above the usual error, so that a busy machine passes, and far below a line's duration. */
const SYNC_TOLERANCE_MS = 1_000;

function getLine(composition: typeof ROOM_504, lineIndex: number) {
  const line = buildLyricLines(composition)[lineIndex];
  if (!line) throw new Error(`composition ${composition.id} has no lineIndex ${lineIndex}`);
  return line;
}

/** Waits for the line's highlight, and compares the media clock of that frame with its start. */
async function expectHighlightInSync(page: Page, line: { text: string; startMs: number }) {
  const positionHandle = await page.waitForFunction((text) => {
    const activeLine = document.querySelector('[data-testid=lyric-lines] [aria-selected=true]');
    const media = document.querySelector<HTMLVideoElement>('video[src]');
    return activeLine?.textContent === text && media && media.currentTime * 1000;
  }, line.text);
  const errorMs = Number(await positionHandle.jsonValue()) - line.startMs;
  expect(Math.abs(errorMs)).toBeLessThan(SYNC_TOLERANCE_MS);
}

function getScrollOffset(page: Page) {
  return page.getByTestId('lyric-lines').evaluate((list) => list.scrollTop);
}

test('acceptance 5: a download plays offline after a restart, and its lyrics scroll in sync', async ({
  app,
  page,
  device,
  createMember,
}) => {
  await app.open();
  await app.signIn(await createMember());
  await openHomeTile(page, 'Purchases');
  await downloadProduct(page, 'Room 504');
  await app.setSwitches({ connection: 'offline' });
  await app.restart();

  await openHomeTile(page, 'Purchases');
  await getProductRow(page, 'Room 504').tap();
  await openLyrics(page);

  await device.expectMediaToAdvance();
  await expectHighlightInSync(page, getLine(ROOM_504, 1));
  const scrollOffset = await getScrollOffset(page);
  await expectHighlightInSync(page, getLine(ROOM_504, 2));
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(scrollOffset);
});

test.describe('with device tracks', () => {
  test.beforeEach(({ app }) => app.open({ musicPermission: 'granted' }));

  test('a tap on a line seeks to it', async ({ page, device }) => {
    const { text, startMs } = getLine(ANOTHER_MILE_OF_SKY, 4);
    await openTrackLyrics(page, DEVICE_TRACK_IDS.synced);
    await device.expectMediaToAdvance();

    await getLyricLine(page, text).tap();

    expect(Math.abs((await device.getMediaPositionMs()) - startMs)).toBeLessThan(SYNC_TOLERANCE_MS);
    await expect(getLyricLine(page, text)).toHaveAttribute('aria-selected', 'true');
    await device.expectMediaToAdvance();
  });

  test('the list scrolls the active line above its middle', async ({ page }) => {
    const line = getLyricLine(page, getLine(ANOTHER_MILE_OF_SKY, 2).text);
    await openTrackLyrics(page, DEVICE_TRACK_IDS.synced);
    await tapButton(page, 'Pause');

    await line.tap();

    const list = await page.getByTestId('lyric-lines').boundingBox();
    await expect
      .poll(async () => (await line.boundingBox()).y)
      .toBeLessThan(list.y + list.height / 2);
  });

  test('karaoke mode repeats a looped line at the chosen speed', async ({ page, device }) => {
    const { text, startMs } = getLine(ANOTHER_MILE_OF_SKY, 1);
    const middleMs = (startMs + getLine(ANOTHER_MILE_OF_SKY, 2).startMs) / 2;
    const expectPosition = () =>
      expect.poll(() => device.getMediaPositionMs(), { intervals: [100] });
    await openTrackLyrics(page, DEVICE_TRACK_IDS.synced);
    await tapButton(page, 'Karaoke mode');

    await tapButton(page, 'Increase speed');
    await tapButton(page, 'Loop, Off');
    await getLyricLine(page, text).tap();
    await getLyricLine(page, text).tap();

    await expectPosition().toBeGreaterThan(middleMs);
    await expectPosition().toBeLessThan(middleMs);
    expect(await device.getMediaPositionMs()).toBeGreaterThan(startMs - SYNC_TOLERANCE_MS);
    expect(await device.getMediaState()).toMatchObject({ isPlaying: true, rate: 1.1 });
  });

  test('an added lyrics file follows the music', async ({ page, device }) => {
    await openTrackLyrics(page, DEVICE_TRACK_IDS.withoutLyrics);
    await expect(page.getByText('No lyrics for this track')).toBeVisible();

    await addLyricsFile(page, '[00:00.10]First words\r\n[00:04.00]Second words<00:40.00>');

    await expect(getLyricLine(page, 'Second words')).toHaveAttribute('aria-selected', 'true');
    await device.expectMediaToAdvance();
  });
});
