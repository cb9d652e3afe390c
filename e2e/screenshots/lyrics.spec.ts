import type { Page } from '@playwright/test';

import { tapButton } from '../steps/controls';
import { addLyricsFile, DEVICE_TRACK_IDS, getLyricLine, playTrack } from '../steps/lyrics';
import { expect, test } from '../support/fixtures';

function setPlayerView(page: Page, playerView: 'lyrics' | 'karaoke') {
  return page.evaluate(
    (view) => preview.services.playerViewStore.getState().setPlayerView(view),
    playerView,
  );
}

async function playStoreTrack(page: Page, trackId: string) {
  await page.waitForFunction(
    (id) => preview.services.libraryStore.getState().tracksById.get(id),
    trackId,
  );
  await page.evaluate((id) => preview.services.downloadService.downloadTracks([id]), trackId);
  await playTrack(page, trackId);
}

/** Pauses `elapsedMs` after the start of a line, so that the fill is the same in every run. */
async function pauseAtLine(page: Page, lineIndex: number, elapsedMs: number) {
  await page.waitForFunction(() => preview.services.lyricsStore.getState().status === 'loaded');
  await page.evaluate(
    ({ lineIndex, elapsedMs }) => {
      const { lyricsStore, playbackController } = preview.services;
      const startMs = lyricsStore.getState().timeline.lines[lineIndex]?.startMs ?? 0;
      playbackController.pause();
      playbackController.seekTo(startMs + elapsedMs);
    },
    { lineIndex, elapsedMs },
  );
}

test('word-timed lyrics', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember());
  await playStoreTrack(page, 'harbour-lights-3');
  await pauseAtLine(page, 3, 1_400);
  await setPlayerView(page, 'lyrics');
  await captureScreen('lyrics');

  await setPlayerView(page, 'karaoke');
  await captureScreen('karaoke');

  await tapButton(page, 'Loop, Off');
  await getLyricLine(page, 'And every window').tap();
  await captureScreen('karaoke-loop-selection');

  await getLyricLine(page, 'Save me a seat').tap();
  await tapButton(page, 'Decrease speed');
  await tapButton(page, 'Increase offset');
  await captureScreen('karaoke-loop');

  await tapButton(page, 'Loop, A–B');
  await pauseAtLine(page, 0, -1_600);
  await captureScreen('karaoke-count-in');
});

test('Japanese lyrics', async ({ app, page, createMember, captureScreen }) => {
  await app.open();
  await app.signIn(await createMember());
  await playStoreTrack(page, 'tide-tables-1');
  await pauseAtLine(page, 1, 1_700);
  await setPlayerView(page, 'lyrics');
  await captureScreen('lyrics-japanese');

  await setPlayerView(page, 'karaoke');
  await captureScreen('karaoke-japanese');

  await page.evaluate(() => preview.services.settingsStore.setState({ lyricFontSize: 32 }));
  await tapButton(page, 'Lyrics options');
  await captureScreen('karaoke-options');
});

test('lyrics without times, and none', async ({ app, page, captureScreen }) => {
  await app.open({ musicPermission: 'granted' });
  await playTrack(page, DEVICE_TRACK_IDS.unsynced);
  await setPlayerView(page, 'karaoke');
  await captureScreen('karaoke-unsynced');

  await setPlayerView(page, 'lyrics');
  await captureScreen('lyrics-unsynced');

  await playTrack(page, DEVICE_TRACK_IDS.withoutLyrics);
  await captureScreen('lyrics-none');

  await addLyricsFile(page, Buffer.alloc(2_000_000, 'a'));
  await expect(page.getByText('too large')).toBeVisible();
  await captureScreen('lyrics-file-refused');

  await page.evaluate(() => preview.services.lyricsStore.setState({ status: 'loading' }));
  await captureScreen('lyrics-loading');

  await page.evaluate(() => {
    const failureText = 'Check your connection, then try again';
    preview.services.lyricsStore.setState({ status: 'failed', failureText });
  });
  await captureScreen('lyrics-error');
});
