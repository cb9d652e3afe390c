import { MEMBER_WITH_PURCHASES } from '../dev/catalog/testMembers';
import { expect, test } from './support/fixtures';

function getConnectionType(page) {
  return page.evaluate(() => preview.services.platform.networkMonitor.getConnectionType());
}

test('the controls page lists the test logins', async ({ page }) => {
  await page.goto('/controls.html');

  await expect(page.getByText(MEMBER_WITH_PURCHASES.email)).toBeVisible();
});

test('a switch on the controls page reaches the running preview', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  const controlsPage = await context.newPage();
  await controlsPage.goto('/controls.html');

  await controlsPage.getByRole('radio', { name: 'Cellular' }).check();

  await expect.poll(() => getConnectionType(page)).toBe('metered');
});

test('a preview switch persists after a restart', async ({ app, page }) => {
  await app.open({ connection: 'offline' });

  await app.restart();

  expect(await getConnectionType(page)).toBe('offline');
});
