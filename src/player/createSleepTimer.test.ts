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
