import { tapButton } from './steps/controls';
import { downloadProduct, getProductRow } from './steps/downloadProduct';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

test('acceptance 7: a third phone gets the limit message, and the count stays at 2/2', async ({
  app,
  page,
  createMember,
}) => {
  await app.open();
  await app.signIn(await createMember({ registeredDeviceIds: ['old-phone', 'work-phone'] }));
  await openHomeTile(page, 'Carry-over');

  await tapButton(page, 'Register this phone');

  await expect(page.getByRole('alert')).toHaveText('This service is already used on 2 phones');
  await expect(page.getByText('2/2')).toBeVisible();
});

test('acceptance 8: a ringtone-song of 2007 is saved as a single at 320k', async ({
  app,
  page,
  member,
}) => {
  await app.open();
  await app.signIn(member);
  await openHomeTile(page, 'Carry-over');
  await tapButton(page, 'Register this phone');
  await tapButton(page, 'Register');

  await downloadProduct(page, 'Call Me After Nine');

  await app.restart();
  await openHomeTile(page, 'Purchases');
  await tapButton(page, 'Downloads');
  await expect(page.getByRole('heading', { name: 'On this phone' })).toBeVisible();
  const row = getProductRow(page, 'Call Me After Nine');
  await expect(row).toContainText('Mint Antenna · Single');
  await expect(row).toContainText('320k');
});
