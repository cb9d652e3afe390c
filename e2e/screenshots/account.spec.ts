import { tapButton, tapTab } from '../steps/controls';
import { waitForPurchases } from '../steps/preloadDownloads';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, page, createMember, endpoints, captureScreen }) => {
  await app.open();
  await tapTab(page, 'Settings');
  await captureScreen('settings-guest');

  const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
  await signInButton.tap();
  await captureScreen('sign-in');

  await page.route(`${endpoints.serverUrl}/auth/token`, (route) => route.abort());
  const popup = await app.tapToOpenBrowser(signInButton);
  await captureScreen('sign-in-busy');

  await app.submitSignInForm(popup, await createMember());
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await captureScreen('sign-in-failed');
});

test('settings', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember());
  await tapTab(page, 'Settings');
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await captureScreen('settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await page.getByRole('button', { name: 'Appearance' }).tap();
  await captureScreen('settings-appearance');
  await page.getByRole('radio', { name: 'System' }).tap();

  await page.getByRole('button', { name: 'Lyrics text size' }).tap();
  await captureScreen('settings-lyrics-size');
  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: 'Font licence' }).tap();
  await captureScreen('settings-font-licence');
});

test('an expired session', async ({
  app,
  page,
  createMember,
  endpoints,
  consoleMonitor,
  captureScreen,
}) => {
  await app.open();
  await app.signIn(await createMember());
  await waitForPurchases(page);
  await tapTab(page, 'Settings');

  consoleMonitor.allowHttpError(401);
  await page.route(`${endpoints.serverUrl}/{purchases,auth/token/refresh}`, (route) =>
    route.fulfill({ status: 401 }),
  );
  await page.evaluate(() => preview.services.purchasesService.refresh());
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await captureScreen('sign-in-expired');

  await tapButton(page, 'Close');
  await captureScreen('settings-expired');
});
