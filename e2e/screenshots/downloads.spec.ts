import { tapButton, tapTab } from '../steps/controls';
import { corruptDownload } from '../steps/corruptDownload';
import { downloadProduct, getProductRow } from '../steps/downloadProduct';
import { openHomeTile } from '../steps/openHomeTile';
import { preloadDownloads } from '../steps/preloadDownloads';
import { expect, test } from '../support/fixtures';

test('purchases and downloads in every state', async ({
  app,
  page,
  createMember,
  captureScreen,
}) => {
  test.slow();
  await app.open();
  await app.signIn(await createMember());
  await openHomeTile(page, 'Purchases');
  await tapButton(page, 'Downloads');
  await captureScreen('downloads-empty');
  await tapButton(page, 'Go to Purchases');
  await tapButton(page, 'Download all');
  await captureScreen('purchases-download-all');
  await tapButton(page, 'Cancel');

  await downloadProduct(page, 'Cherry FM');
  await downloadProduct(page, 'Harbour Lights');
  await downloadProduct(page, 'August Wires');
  await app.setSwitches({ isStorageFull: true });
  await tapButton(page, 'Download Low Orbit');
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await app.setSwitches({ isStorageFull: false, downloadSpeed: 'slow' });
  await tapButton(page, 'Download Late Checkout');
  await expect(getProductRow(page, 'Late Checkout')).toContainText(/[2-9]\d%/, { timeout: 30_000 });
  await page.getByText('15 purchases').scrollIntoViewIfNeeded();
  await captureScreen('purchases');

  await tapButton(page, 'Downloads');
  await captureScreen('downloads');
  await app.setSwitches({ connection: 'offline' });
  await tapButton(page, 'More options for Harbour Lights');
  await captureScreen('downloads-menu');
  await tapButton(page, 'Remove download');
  await captureScreen('downloads-remove');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await captureScreen('purchases-offline');
  await tapTab(page, 'Not downloaded');
  await getProductRow(page, 'Room 504').hover();
  await page.mouse.wheel(0, 2_000);
  await captureScreen('purchases-unavailable');
});

test('deleting all downloads', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember());
  await preloadDownloads(page, ['cherry-fm', 'room-504']);
  await page.route('**/purchases', async (route) => {
    const response = await route.fetch({
      headers: { authorization: route.request().headers().authorization ?? '' },
    });
    const purchases = await response.json();
    const products = purchases.products.filter(({ id }: { id: string }) => id === 'cherry-fm');
    await route.fulfill({ json: { ...purchases, products } });
  });
  await page.evaluate(() => preview.services.purchasesService.refresh());
  await openHomeTile(page, 'Purchases');
  await tapTab(page, 'Video');
  await captureScreen('purchases-filter-empty');

  await tapButton(page, 'Back');
  await tapTab(page, 'Settings');
  await tapButton(page, 'Delete all downloads');
  await captureScreen('downloads-delete-all');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete for good?' })).toBeVisible();
  await captureScreen('downloads-delete-permanently');
});

test('a corrupted download', async ({ app, page, member, device, captureScreen }) => {
  await app.open();
  await app.signIn(member);
  await preloadDownloads(page, ['harbour-lights']);
  await corruptDownload(page, 'harbour-lights');
  await openHomeTile(page, 'Purchases');
  await getProductRow(page, 'Harbour Lights').tap();
  await expect(page.getByText('The file may be damaged')).toBeVisible();
  await device.sendRemoteCommand({ type: 'pause' });
  await captureScreen('purchases-damaged');

  await tapButton(page, 'Back');
  await tapTab(page, 'Library');
  await tapTab(page, 'Albums');
  await tapButton(page, /^Harbour Lights/);
  await captureScreen('album-damaged');
});

test('member screens as a guest', async ({ app, page, captureScreen }) => {
  await app.open();
  await openHomeTile(page, 'Purchases');
  await captureScreen('purchases-guest');

  await tapButton(page, 'Back');
  await openHomeTile(page, 'Carry-over');
  await captureScreen('carry-over-guest');
});

test('purchases that fail to load', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  const heldRequests = [];
  await page.route('**/purchases', (route) => void heldRequests.push(route));
  await app.signIn(await createMember());
  await openHomeTile(page, 'Purchases');
  await captureScreen('purchases-loading');

  await Promise.all(heldRequests.map((route) => route.abort('internetdisconnected')));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('purchases-error');
});

test('a member without purchases', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember({ purchases: [] }));
  await openHomeTile(page, 'Purchases');
  await captureScreen('purchases-empty');

  await tapButton(page, 'Back');
  await openHomeTile(page, 'Carry-over');
  await captureScreen('carry-over-empty');
});

test('carry-over with a free slot', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember({ registeredDeviceIds: ['old-phone'] }));
  await openHomeTile(page, 'Carry-over');
  await captureScreen('carry-over');

  await tapButton(page, 'Register this phone');
  await captureScreen('carry-over-confirmation');
  await tapButton(page, 'Register');
  await downloadProduct(page, 'Side Effects');
  await captureScreen('carry-over-registered');
});

test('carry-over at the limit', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember({ registeredDeviceIds: ['old-phone', 'work-phone'] }));
  await openHomeTile(page, 'Carry-over');

  await tapButton(page, 'Register this phone');
  await captureScreen('carry-over-limit');
});
