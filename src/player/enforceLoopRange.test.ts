import { TRACK_DURATION_MS } from '@test/factories';
import { getCurrentTrackId, launchPlayingApp } from '@test/playback';

async function launchLoopingApp(loopRange = { startMs: 10_000, endMs: 14_100 }) {
  const app = await launchPlayingApp();
  app.playbackController.setLoopRange(loopRange);
  app.playbackController.seekTo(loopRange.startMs);
  return app;
}

test.each([
  { rate: 1, elapsedMs: 4_000, remainingMs: 100 },
  { rate: 0.5, elapsedMs: 8_000, remainingMs: 200 },
])(
  'jumps back between two progress events at rate $rate',
  async ({ rate, elapsedMs, remainingMs }) => {
    const { playbackController, platform } = await launchLoopingApp();
    playbackController.setRate(rate);
    await platform.audioPlayer.advancePlayback(elapsedMs);

    jest.advanceTimersByTime(remainingMs - 1);
    expect(platform.audioPlayer.state.positionMs).toBe(14_000);
    jest.advanceTimersByTime(1);
    expect(platform.audioPlayer.state.positionMs).toBe(10_000);
  },
);

test('jumps back at the next progress event while timers are frozen', async () => {
  const { platform } = await launchLoopingApp();

  await platform.audioPlayer.advancePlayback(4_250);

  expect(platform.audioPlayer.state).toMatchObject({ positionMs: 10_000, isPaused: false });
});

test('does not jump after the range was cleared', async () => {
  const { playbackController, platform } = await launchLoopingApp();
  await platform.audioPlayer.advancePlayback(4_000);

  playbackController.setLoopRange(undefined);
  jest.advanceTimersByTime(1_000);

  expect(platform.audioPlayer.state.positionMs).toBe(14_000);
});

test.each([TRACK_DURATION_MS, TRACK_DURATION_MS + 5_000])(
  'overrides auto-advance with an endMs of %d',
  async (endMs) => {
    const app = await launchLoopingApp({ startMs: 190_000, endMs });

    await app.platform.audioPlayer.advancePlayback(11_000);

    expect(getCurrentTrackId(app)).toBe('device:1');
    expect(app.progressStore.getState().positionMs).toBe(191_000);
  },
);

test('is cleared by a track change', async () => {
  const { playbackController, playbackStore } = await launchLoopingApp();

  playbackController.skipToNext();

  expect(playbackStore.getState().loopRange).toBeUndefined();
});
