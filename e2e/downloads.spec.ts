import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getMediaPath } from '../dev/catalog/mediaPaths';
import { ROOM_504 } from '../dev/catalog/music/compositions/room504';
import { AUDIO_DIRECTORY } from '../dev/scripts/paths';
import { getButton, tapButton, tapTab } from './steps/controls';
import { corruptDownload } from './steps/corruptDownload';
import { downloadProduct, expectDownloaded, getProductRow } from './steps/downloadProduct';
import { openHomeTile } from './steps/openHomeTile';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const FILE_URL_PATTERN = /\/files\//;
const GRANT_URL_PATTERN = /\/download\?/;

/** The returned array grows with each later request whose URL matches `urlPattern`. */
function recordRequestUrls(page: Page, urlPattern: RegExp) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (urlPattern.test(request.url())) urls.push(request.url());
  });
  return urls;
}

async function startSlowDownload(app: AppDriver, page: Page, title: string) {
  await app.setSwitches({ downloadSpeed: 'slow' });
  await getProductRow(page, title).tap();
  await expect(getProductRow(page, title)).toContainText(/Downloading · [1-9]\d?%/);
}

async function signOut(page: Page) {
  await tapTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog', { name: 'Sign out?' }), 'Sign out');
}

test.beforeEach(async ({ app, page, member }) => {
  await app.open();
  await app.signIn(member);
  await openHomeTile(page, 'Purchases');
});

test('acceptance 4: a hi-res single downloads, shows its bit depth and sample rate, and plays', async ({
  app,
  page,
  device,
}) => {
  await startSlowDownload(app, page, 'Room 504');
  await app.setSwitches({ downloadSpeed: 'full' });

  await expectDownloaded(page, 'Room 504');
  await expect(getProductRow(page, 'Room 504')).toContainText('Hi-Res 24-bit 96 kHz');

  await getProductRow(page, 'Room 504').tap();

  await device.expectMediaToAdvance();
});

test('acceptance 6: a short ringtone-song is refused and not downloaded', async ({
  page,
  device,
}) => {
  const grantUrls = recordRequestUrls(page, GRANT_URL_PATTERN);

  await getProductRow(page, 'Yuzu Season').tap();

  await expect(page.getByRole('alert')).toHaveText('Not available for this device');
  await expect(getProductRow(page, 'Yuzu Season')).toContainText('Not available for this device');
  expect(grantUrls).toEqual([]);
  expect(await device.listDirectory('documentStorage', 'downloads')).toEqual([]);
});

test('the stored file is not the FLAC, and decrypts to it byte for byte', async ({
  page,
  device,
}) => {
  const flac = await readFile(getMediaPath(AUDIO_DIRECTORY, ROOM_504.id, 'hiRes'));
  await downloadProduct(page, 'Room 504');

  await getProductRow(page, 'Room 504').tap();
  await device.expectMediaToAdvance();

  const [{ path }] = await page.evaluate(() => [
    ...preview.services.downloadStore.getState().products.get('room-504').files.values(),
  ]);
  const container = await device.readFile('documentStorage', path);
  const [decryptedName] = await device.listDirectory('cacheStorage', 'playback/audio');
  const decrypted = await device.readFile('cacheStorage', `playback/audio/${decryptedName}`);
  expect(container.includes(flac.subarray(0, 16))).toBe(false);
  expect(container.includes(flac.subarray(-16))).toBe(false);
  expect(decrypted.equals(flac)).toBe(true);
});

test('a corrupted download fails to play, and plays after Retry', async ({ page, device }) => {
  await downloadProduct(page, 'Low Orbit');
  await corruptDownload(page, 'low-orbit');
  await getProductRow(page, 'Low Orbit').tap();
  await expect(getProductRow(page, 'Low Orbit')).toContainText('The file may be damaged');

  await tapButton(page, /^Retry.*Low Orbit/);
  await expectDownloaded(page, 'Low Orbit');
  await getProductRow(page, 'Low Orbit').tap();

  await device.expectMediaToAdvance();
});

test('a download that waits for Wi-Fi across a restart continues from its offset', async ({
  app,
  page,
}) => {
  await startSlowDownload(app, page, 'Room 504');
  await app.setSwitches({ connection: 'cellular' });
  await app.restart();
  await openHomeTile(page, 'Purchases');
  await expect(getProductRow(page, 'Room 504')).toContainText('Waiting for Wi-Fi');
  const fileResponse = page.waitForResponse(FILE_URL_PATTERN);

  await app.setSwitches({ connection: 'wifi', downloadSpeed: 'full' });

  expect((await fileResponse).status()).toBe(206);
  await expectDownloaded(page, 'Room 504');
});

test('a downloaded product shows its cover after an offline restart', async ({ app, page }) => {
  await downloadProduct(page, 'Low Orbit');
  await app.setSwitches({ connection: 'offline' });

  await app.restart();
  await openHomeTile(page, 'Purchases');

  const cover = getProductRow(page, 'Low Orbit').locator('img');
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);
});

test('a download that a sign-out locked plays after the next sign-in, with no new file request', async ({
  app,
  page,
  device,
  member,
}) => {
  const fileUrls = recordRequestUrls(page, FILE_URL_PATTERN);
  await downloadProduct(page, 'Low Orbit');
  await tapButton(page, 'Back');
  await signOut(page);
  await tapTab(page, 'Library');
  const trackRow = getButton(page, /^Low Orbit, Pylon Parade/);
  await expect(trackRow).toHaveAccessibleName(/Sign in to play/);

  await trackRow.tap();
  await app.submitSignInForm(await app.tapToOpenBrowser(getButton(page, 'Sign in')), member);
  await expect(trackRow).not.toHaveAccessibleName(/Sign in to play/);
  await trackRow.tap();

  await device.expectMediaToAdvance();
  expect(fileUrls).toHaveLength(1);
});
