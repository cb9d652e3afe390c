import { getButton, tapButton, tapTab } from './steps/controls';
import { downloadProduct } from './steps/downloadProduct';
import { expect, test } from './support/fixtures';

test('acceptance 11: with music access denied, Songs offers Settings and lists store tracks', async ({
  app,
  page,
  member,
}) => {
  await app.open({ musicPermission: 'denied' });
  await app.signIn(member);
  await tapTab(page, 'Library');
  await tapButton(page, 'Go to Purchases');
  await downloadProduct(page, 'Low Orbit');

  await tapButton(page, 'Back');

  await expect(page.getByText('Allow music access to see your other tracks')).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getButton(page, 'Low Orbit, Pylon Parade, Store')).toBeVisible();
});

test('a guest allows music access and plays a device track', async ({ app, page, device }) => {
  await app.open();
  await tapTab(page, 'Library');

  await tapButton(page, 'Allow music access');
  await tapButton(page.getByRole('dialog'), 'Allow');
  await tapButton(page, /^Another Mile of Sky/);

  await device.expectMediaToAdvance();
});

test('a drag along the letter index reaches a kana row of 20,000 songs', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ musicPermission: 'granted', extraDeviceTrackCount: 20_000 });
  await tapTab(page, 'Library');
  const letterIndex = page.getByRole('slider', { name: 'Letter index' });

  await touch.drag(letterIndex.getByText('W'), letterIndex.getByText('は'));

  await expect(page.getByRole('heading', { name: 'は' })).toBeInViewport();
});

test('a swipe turns from Songs to Albums', async ({ app, page, touch }) => {
  await app.open({ musicPermission: 'granted' });
  await tapTab(page, 'Library');

  await touch.drag(getButton(page, 'Play all'), { deltaX: -260 });

  await expect(page.getByRole('tab', { name: 'Albums', selected: true })).toBeVisible();
});
