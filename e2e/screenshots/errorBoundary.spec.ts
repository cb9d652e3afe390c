import { expect, test } from '../support/fixtures';

test('a render error', async ({ app, page, consoleMonitor, captureScreen }) => {
  await app.open();
  consoleMonitor.allowMessage(/TypeError/);

  await page.evaluate(() => preview.services.menuStore.setState({ tiles: undefined }));

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('app-error');
});
