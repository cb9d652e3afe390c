import { selectOffsetMs } from '@/stores/lyricsStore';
import { getActiveLineText, launchWithLyrics } from '@test/lyrics';

test('follows the progress events while timers are frozen', async () => {
  const app = await launchWithLyrics();

  await app.platform.audioPlayer.advancePlayback(14_000);

  expect(getActiveLineText(app)).toBe('Two');
});

test.each([
  [0.5, 220],
  [1, 100],
  [1.5, 60],
])('at rate %d, highlights a line that is 120 ms ahead after %i ms', async (rate, delayMs) => {
  const app = await launchWithLyrics();
  await app.platform.audioPlayer.advancePlayback(13_880);
  app.playbackController.setRate(rate);

  jest.advanceTimersByTime(delayMs - 1);
  expect(getActiveLineText(app)).toBe('One');
  jest.advanceTimersByTime(1);
  expect(getActiveLineText(app)).toBe('Two');
});

test('does not advance while paused', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(13_900);

  app.playbackController.pause();
  jest.advanceTimersByTime(500);

  expect(getActiveLineText(app)).toBe('One');
});

test('does not count the time spent buffering', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(13_500);

  app.platform.audioPlayer.emit({ type: 'buffer', isBuffering: true });
  jest.advanceTimersByTime(5_000);
  app.platform.audioPlayer.emit({ type: 'buffer', isBuffering: false });

  expect(getActiveLineText(app)).toBe('One');
});

test('does not run ahead when the progress events stop', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(11_000);

  jest.advanceTimersByTime(10_000);

  expect(getActiveLineText(app)).toBe('One');
});

test('stays on a line when the player lands just before it', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(14_000);

  app.platform.audioPlayer.emit({ type: 'progress', positionMs: 13_920 });

  expect(getActiveLineText(app)).toBe('Two');
});

test('follows a seek backwards', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(19_000);

  app.playbackController.seekTo(11_000);

  expect(getActiveLineText(app)).toBe('One');
});

test('changes no lyrics state for progress events within a line', async () => {
  const app = await launchWithLyrics();
  app.playbackController.seekTo(10_000);
  const listener = jest.fn();
  app.lyricsStore.subscribe(listener);

  await app.platform.audioPlayer.advancePlayback(3_000);

  expect(listener).not.toHaveBeenCalled();
});

describe('offset', () => {
  test('brings the lyrics forward when it is positive', async () => {
    const app = await launchWithLyrics();
    app.playbackController.seekTo(13_500);

    app.lyricsStore.getState().setOffsetMs(500);

    expect(getActiveLineText(app)).toBe('Two');
  });

  test('is remembered after a restart', async () => {
    const app = await launchWithLyrics();
    app.lyricsStore.getState().setOffsetMs(500);

    const { lyricsStore } = await app.relaunch();

    expect(selectOffsetMs(lyricsStore.getState())).toBe(500);
  });

  test('does not apply to another track', async () => {
    const app = await launchWithLyrics();
    app.lyricsStore.getState().setOffsetMs(500);

    app.playbackController.skipToNext();
    await app.platform.audioPlayer.advancePlayback(13_500);

    expect(getActiveLineText(app)).toBe('One');
  });
});
