import { downloadProduct } from './steps/downloadProduct';
import { expect, test } from './support/fixtures';

test('acceptance 11: with music access denied, Songs offers Settings and lists store tracks', async ({
  app,
  page,
  createMember,
}) => {
  await app.open({ musicPermission: 'denied' });
  await app.signIn(await createMember());
  await page.getByRole('tab', { name: 'Library' }).tap();
  await page.getByRole('button', { name: 'Go to Purchases' }).tap();
  await downloadProduct(page, 'Low Orbit');

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByText('Allow music access to see your other tracks')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Low Orbit, Pylon Parade, Store' })).toBeVisible();
});

test('a guest allows music access and hears a device track', async ({ app, page, device }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Library' }).tap();

  await page.getByRole('button', { name: 'Allow music access' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Allow', exact: true }).tap();
  await page.getByRole('button', { name: /^Another Mile of Sky/ }).tap();

  await device.expectMediaToAdvance();
});

test('a drag along the letter index reaches a kana row of 20,000 songs', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ musicPermission: 'granted', extraDeviceTrackCount: 20_000 });
  await page.getByRole('tab', { name: 'Library' }).tap();
  const letterIndex = page.getByRole('slider', { name: 'Letter index' });

  await touch.drag(letterIndex.getByText('W'), letterIndex.getByText('は'));

  await expect(page.getByRole('heading', { name: 'は' })).toBeInViewport();
});

test('a swipe turns from Songs to Albums', async ({ app, page, touch }) => {
  await app.open({ musicPermission: 'granted' });
  await page.getByRole('tab', { name: 'Library' }).tap();

  await touch.drag(page.getByRole('button', { name: 'Play all' }), { deltaX: -260 });

  await expect(page.getByRole('tab', { name: 'Albums', selected: true })).toBeVisible();
});
