import { readFile } from 'node:fs/promises';

import { getMediaPath } from '../dev/catalog/mediaPaths';
import { ROOM_504 } from '../dev/catalog/music/compositions/room504';
import { AUDIO_DIRECTORY } from '../dev/scripts/paths';
import { downloadProduct, expectDownloaded, getProductRow } from './steps/downloadProduct';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

test('acceptance 1: a guest who opens Purchases sees the sign-in prompt', async ({ app, page }) => {
  await app.open();

  await openHomeTile(page, 'Purchases');

  await expect(page.getByRole('heading', { name: 'Sign in to see your purchases' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('acceptance 2: a member without purchases is offered the store website', async ({
  app,
  page,
  createMember,
  endpoints,
}) => {
  await app.open();
  await app.signIn(await createMember({ purchases: [] }));

  await openHomeTile(page, 'Purchases');

  await expect(page.getByText('No purchases yet — buy on the store website')).toBeVisible();
  const storePage = await app.tapToOpenBrowser(
    page.getByRole('button', { name: 'Open store website' }),
  );
  await expect(storePage).toHaveURL(`${endpoints.storeUrl}/`);
});

test('acceptance 3: a single bought on the web appears with a Hi-Res badge after a pull to refresh', async ({
  app,
  page,
  browser,
  touch,
  createMember,
  endpoints,
}) => {
  const member = await createMember();
  await app.open();
  await app.signIn(member);
  await openHomeTile(page, 'Purchases');
  await expect(getProductRow(page, 'Room 504')).toBeVisible();
  // A separate browser, as on a PC: the app stays in the foreground and does not refresh by itself.
  const storePage = await browser.newPage({ baseURL: endpoints.storeUrl });
  await storePage.goto(`/account?memberId=${member.memberId}`);
  await storePage.goto('/products/still-water');
  await storePage.getByRole('button', { name: 'Buy' }).click();
  await expect(storePage.getByText('Purchased by')).toBeVisible();
  await storePage.close();
  await expect(getProductRow(page, 'Still Water')).toBeHidden();

  await touch.pullToRefresh(getProductRow(page, 'Room 504'));

  await expect(getProductRow(page, 'Still Water').getByText('Hi-Res')).toBeInViewport();
});

test.describe('a member with purchases', () => {
  test.beforeEach(async ({ app, page, createMember }) => {
    await app.open();
    await app.signIn(await createMember());
    await openHomeTile(page, 'Purchases');
  });

  test('acceptance 4: a hi-res single downloads and then shows its bit depth and sample rate', async ({
    app,
    page,
  }) => {
    const row = getProductRow(page, 'Room 504');
    await app.setSwitches({ downloadSpeed: 'slow' });

    await row.tap();

    await expect(row).toContainText(/Downloading · [1-9]\d?%/);
    await app.setSwitches({ downloadSpeed: 'full' });
    await expectDownloaded(page, 'Room 504');
    await expect(row).toContainText('Hi-Res 24-bit 96 kHz');
  });

  test('acceptance 6: a short ringtone-song is refused and not downloaded', async ({
    page,
    device,
  }) => {
    await getProductRow(page, 'Yuzu Season').tap();

    await expect(page.getByRole('alert')).toHaveText('Not available for this device');
    await expect(getProductRow(page, 'Yuzu Season')).toContainText('Not available for this device');
    expect(
      (await page.requests()).filter((request) => request.url().includes('/download?')),
    ).toEqual([]);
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

  test('a download that waits for Wi-Fi across a restart continues from its offset', async ({
    app,
    page,
  }) => {
    const row = getProductRow(page, 'Room 504');
    await app.setSwitches({ downloadSpeed: 'slow' });
    await row.tap();
    await expect(row).toContainText(/Downloading · [1-9]\d?%/);
    await app.setSwitches({ connection: 'cellular' });
    await app.restart();
    await openHomeTile(page, 'Purchases');
    await expect(row).toContainText('Waiting for Wi-Fi');
    const fileResponse = page.waitForResponse((response) => response.url().includes('/files/'));

    await app.setSwitches({ connection: 'wifi', downloadSpeed: 'full' });

    expect((await fileResponse).status()).toBe(206);
    await expectDownloaded(page, 'Room 504');
  });

  test('a downloaded product shows its cover after an offline restart', async ({ app, page }) => {
    await downloadProduct(page, 'Low Orbit');
    await app.setSwitches({ connection: 'offline' });

    await app.restart();
    await openHomeTile(page, 'Purchases');

    await expect(getProductRow(page, 'Low Orbit').locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  });
});
