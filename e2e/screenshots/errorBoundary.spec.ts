import { expect, test } from '../support/fixtures';

test('a render error', async ({ app, page, consoleMonitor, captureScreen }) => {
  await app.open();
  consoleMonitor.allowMessage(/TypeError/);

  await page.evaluate(() => preview.services.menuStore.setState({ tiles: undefined }));

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('app-error');
});

test('a failed launch', async ({ app, page, consoleMonitor, captureScreen }) => {
  consoleMonitor.allowMessage(/isLaunchFailing/);

  await app.open({ isLaunchFailing: true });

  await expect(page.getByText("Otodana couldn't start")).toBeVisible();
  await captureScreen('launch-failed');
});
