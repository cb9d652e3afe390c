import { openClip } from '../steps/openClip';
import { expect, test } from '../support/fixtures';

test('video player', async ({ app, page, createMember, device, captureScreen, viewport }) => {
  await app.open();
  await app.signIn(await createMember());
  await openClip(page);
  await device.expectMediaToAdvance();
  await device.sendRemoteCommand({ type: 'pause' });
  await device.sendRemoteCommand({ type: 'seek', positionMs: 6_000 });
  await captureScreen('video');

  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('video-rotated');
  await page.setViewportSize(viewport);

  await device.sendRemoteCommand({ type: 'play' });
  await device.sendRemoteCommand({ type: 'seek', positionMs: 600_000 });
  await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
  await captureScreen('video-ended');

  await page.evaluate(() =>
    preview.services.videoStore.setState({ status: 'loading', isPlaying: true, positionMs: 0 }),
  );
  await captureScreen('video-loading');

  await page.evaluate(() => preview.services.videoStore.setState({ status: 'failed' }));
  await captureScreen('video-failed');

  await page.evaluate(() => preview.services.downloadService.deleteDownloads(['august-wires']));
  await captureScreen('video-not-downloaded');
});
