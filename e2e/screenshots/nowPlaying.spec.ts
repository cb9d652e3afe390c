import type { Page } from '@playwright/test';

import { getButton, tapButton } from '../steps/controls';
import { preloadDownloads } from '../steps/preloadDownloads';
import { startReorderDrag } from '../steps/startReorderDrag';
import { expect, test } from '../support/fixtures';

const PHONE_LANDSCAPE_PROJECTS = ['light', 'small-phone'];
const LONG_TITLE = '八月の電線 (Live at the Harbour Hall, Extended Orchestral Version) '.repeat(2);

/** Taps the mini player, or the cover of the tablet's player pane. */
function openPlayer(page: Page) {
  return tapButton(page, /^Now playing:|^Open player$/);
}

/** Plays a downloaded album from its third track, followed by the device's tracks. */
async function playDownloadedAlbum(page: Page) {
  await preloadDownloads(page, ['harbour-lights']);
  await page.evaluate(() => {
    const { libraryStore, playbackController } = preview.services;
    const { songs } = libraryStore.getState();
    const tracks = ['store', 'device'].flatMap((source) =>
      songs.filter((song) => song.source === source),
    );
    playbackController.playTracks({
      trackIds: tracks.map((track) => track.id),
      startIndex: 2,
      source: { kind: 'album', title: 'Harbour Lights' },
    });
    playbackController.cycleRepeatMode();
    playbackController.seekTo(12_000);
  });
}

test.beforeEach(async ({ app, page, createMember, device }) => {
  await app.open({ musicPermission: 'granted' });
  await app.signIn(await createMember());
  await playDownloadedAlbum(page);
  await device.expectMediaToAdvance();
});

test('player layouts', async ({ page, viewport, captureScreen }, { project }) => {
  await captureScreen('player-minimized');
  await openPlayer(page);
  await captureScreen('player');
  await tapButton(page, 'Pause');
  if (!PHONE_LANDSCAPE_PROJECTS.includes(project.name)) return;

  await tapButton(page, 'Lyrics');
  await captureScreen('player-lyrics');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('player-landscape-lyrics');
  await tapButton(page, 'Karaoke mode');
  await captureScreen('player-landscape-karaoke');
  await tapButton(page, 'Close karaoke mode');
  await tapButton(page, 'Hide lyrics');
  await captureScreen('player-landscape');
  await tapButton(page, 'Queue');
  await captureScreen('player-landscape-queue');
});

test('player sheets', async ({ page, touch, device, captureScreen }) => {
  await openPlayer(page);
  await tapButton(page, 'Pause');
  await page.evaluate(() => preview.services.playbackController.setSleepTimer(30));
  await tapButton(page, 'Player menu');
  await captureScreen('player-menu');
  await page.getByText(/^Sleep timer/).tap();
  await captureScreen('player-sleep-timer');
  await page.getByRole('radio', { name: 'Off' }).tap();

  await tapButton(page, 'Queue');
  await startReorderDrag({ touch, device }, getButton(page, 'Reorder Postcard, Unsent'));
  await captureScreen('queue-dragging');
  await touch.release();
  await tapButton(page, 'Clear');
  await captureScreen('queue-clear');
  await tapButton(page, 'Clear queue');
  await captureScreen('queue-empty');
});

test('player with a long title', async ({ page, captureScreen }) => {
  await page.evaluate((title) => {
    const { sources, updateSources } = preview.services.libraryStore.getState();
    updateSources({
      storeTracks: sources.storeTracks.map((track) => ({ ...track, title, artistName: title })),
    });
    preview.services.queueStore.setState({ source: { kind: 'playlist', title } });
  }, LONG_TITLE);
  await captureScreen('player-minimized-long-title');
  await openPlayer(page);
  await captureScreen('player-long-title');
  await tapButton(page, 'Queue');
  await captureScreen('queue-long-title');
  await tapButton(page, 'Close queue');
  await tapButton(page, 'Karaoke mode');
  await captureScreen('karaoke-long-title');
});

test('player with an unplayable track', async ({ page, captureScreen }) => {
  await openPlayer(page);
  await page.evaluate(() => {
    preview.services.playbackController.pause();
    preview.services.playbackStore.setState({ status: 'failed' });
  });
  await captureScreen('player-failed');

  await page.evaluate(() => preview.services.sessionService.signOut());
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await captureScreen('player-locked');

  await tapButton(page, 'Next track');
  await captureScreen('player-device-track');

  await page.evaluate(() =>
    preview.services.libraryStore.getState().updateSources({ deviceTracks: [] }),
  );
  await captureScreen('player-missing');
  await tapButton(page, 'Close player');
  await captureScreen('player-minimized-missing');
});
