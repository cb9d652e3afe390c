import { getAudibleMedia, getCurrentTrackId, launchPlayingApp } from '@test/playback';

const ONE_MINUTE_MS = 60_000;

test('pauses after its minutes while timers are frozen', async () => {
  const { playbackController, platform, playbackStore } = await launchPlayingApp();

  playbackController.setSleepTimer(1);
  await platform.audioPlayer.advancePlayback(2 * ONE_MINUTE_MS);

  expect(platform.audioPlayer.state).toMatchObject({ isPaused: true, positionMs: ONE_MINUTE_MS });
  expect(playbackStore.getState().sleepTimer).toBeUndefined();
});

test('expires during a pause', async () => {
  const { playbackController, playbackStore } = await launchPlayingApp();
  playbackController.setSleepTimer(1);
  playbackController.pause();

  jest.advanceTimersByTime(ONE_MINUTE_MS);

  expect(playbackStore.getState().sleepTimer).toBeUndefined();
});

test('does not stop playback that resumes after its minutes', async () => {
  const { playbackController, platform } = await launchPlayingApp();
  playbackController.setSleepTimer(1);
  playbackController.pause();
  await platform.audioPlayer.advancePlayback(2 * ONE_MINUTE_MS);

  playbackController.play();
  await platform.audioPlayer.advancePlayback(1_000);

  expect(platform.audioPlayer.isAudible()).toBe(true);
});

describe('after a call on Android', () => {
  async function startCallWithTimer() {
    const app = await launchPlayingApp();
    app.playbackController.setSleepTimer(1);
    app.platform.audioPlayer.emit({ type: 'audioFocus', hasAudioFocus: false });
    return app;
  }

  function endCall({ platform }) {
    platform.audioPlayer.emit({ type: 'audioFocus', hasAudioFocus: true });
  }

  test.each([
    ['running', () => jest.advanceTimersByTime(ONE_MINUTE_MS)],
    ['frozen', () => jest.setSystemTime(Date.now() + ONE_MINUTE_MS)],
  ])('keeps the music paused if it expired with timers %s', async (_state, advanceClock) => {
    const app = await startCallWithTimer();
    advanceClock();

    endCall(app);

    expect(app.platform.audioPlayer.isAudible()).toBe(false);
    expect(app.playbackStore.getState().sleepTimer).toBeUndefined();
  });

  test('keeps the music paused if a player event followed its expiry', async () => {
    const app = await startCallWithTimer();
    await app.platform.audioPlayer.advancePlayback(ONE_MINUTE_MS);
    app.platform.audioPlayer.emit({ type: 'buffer', isBuffering: false });

    endCall(app);

    expect(app.platform.audioPlayer.isAudible()).toBe(false);
  });

  test('lets the music resume if it has time left', async () => {
    const app = await startCallWithTimer();

    endCall(app);

    expect(app.platform.audioPlayer.isAudible()).toBe(true);
  });
});

test('does not pause after it was turned off', async () => {
  const { playbackController, platform } = await launchPlayingApp();
  playbackController.setSleepTimer(1);

  playbackController.setSleepTimer(undefined);
  await platform.audioPlayer.advancePlayback(2 * ONE_MINUTE_MS);

  expect(platform.audioPlayer.isAudible()).toBe(true);
});

test('"End of track" pauses at the start of the next track', async () => {
  const app = await launchPlayingApp();

  app.playbackController.setSleepTimer('endOfTrack');
  await app.platform.audioPlayer.playToEnd();

  expect(getCurrentTrackId(app)).toBe('device:2');
  expect(getAudibleMedia(app)).toBeUndefined();
});

test('"End of track" turns itself off', async () => {
  const app = await launchPlayingApp();

  app.playbackController.setSleepTimer('endOfTrack');
  await app.platform.audioPlayer.playToEnd();

  expect(app.playbackStore.getState().sleepTimer).toBeUndefined();
});
