import { openClip } from './steps/openClip';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, createMember }) => {
  await app.open();
  await app.signIn(await createMember());
  await openClip(page);
});

test('a downloaded clip plays and its position advances', async ({ page, device }) => {
  await device.expectMediaToAdvance();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:(?!00)/);
});

test('a clip continues in full screen when the phone is rotated', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Forward 10 seconds' }).tap();
  await expect.poll(() => device.getMediaPositionMs()).toBeGreaterThan(10_000);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
  expect(await device.getMediaPositionMs()).toBeGreaterThan(10_000);
});
