import { TRACK_DURATION_MS } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { DEVICE_SONGS, getAudibleMedia, getCurrentTrackId, launchPlayingApp } from '@test/playback';

test('plays a list from startIndex', async () => {
  const app = await launchPlayingApp({ startIndex: 1 });

  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
  expect(app.playbackStore.getState()).toMatchObject({ status: 'ready', isPlaying: true });
});

test('keeps the position during a pause', async () => {
  const { playbackController, platform, progressStore } = await launchPlayingApp();
  await platform.audioPlayer.advancePlayback(2_000);

  playbackController.togglePlayback();
  await platform.audioPlayer.advancePlayback(5_000);
  playbackController.togglePlayback();
  await platform.audioPlayer.advancePlayback(1_000);

  expect(progressStore.getState().positionMs).toBe(3_000);
});

test('stays silent when paused while a track loads', async () => {
  const app = await launchPlayingApp();

  app.playbackController.skipToNext();
  app.playbackController.pause();
  await flushPromises();

  expect(getAudibleMedia(app)).toBeUndefined();
});

test('applies a seek that was made while the track loaded', async () => {
  const { playbackController, platform } = await launchPlayingApp();

  playbackController.skipToNext();
  playbackController.seekTo(42_000);
  await flushPromises();

  expect(platform.audioPlayer.state.positionMs).toBe(42_000);
});

test.each([
  { targetMs: -500, expectedMs: 0 },
  { targetMs: TRACK_DURATION_MS + 500, expectedMs: TRACK_DURATION_MS },
])('limits a seek to $targetMs ms to the track', async ({ targetMs, expectedMs }) => {
  const { playbackController, progressStore } = await launchPlayingApp();

  playbackController.seekTo(targetMs);

  expect(progressStore.getState().positionMs).toBe(expectedMs);
});

test.each([
  { startIndex: 1, positionMs: 3_000, expectedIndex: 0 },
  { startIndex: 1, positionMs: 3_250, expectedIndex: 1 },
  { startIndex: 0, positionMs: 1_000, expectedIndex: 0 },
])(
  'Previous at $positionMs ms of track $startIndex starts track $expectedIndex',
  async ({ startIndex, positionMs, expectedIndex }) => {
    const app = await launchPlayingApp({ startIndex });
    await app.platform.audioPlayer.advancePlayback(positionMs);

    app.playbackController.skipToPrevious();
    await flushPromises();

    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[expectedIndex].uri);
    expect(app.platform.audioPlayer.state.positionMs).toBe(0);
  },
);

test('Next lets the last track continue', async () => {
  const app = await launchPlayingApp({ startIndex: 2 });

  app.playbackController.skipToNext();

  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[2].uri);
});

test('Next leaves a track that repeats', async () => {
  const app = await launchPlayingApp();
  app.queueStore.setState({ repeatMode: 'one' });

  app.playbackController.skipToNext();

  expect(getCurrentTrackId(app)).toBe('device:2');
});

test('ignores Play with an empty queue', async () => {
  const { playbackController, playbackStore } = await launchTestApp();

  playbackController.play();

  expect(playbackStore.getState()).toMatchObject({ status: 'idle', isPlaying: false });
});

test('plays at the chosen rate', async () => {
  const { playbackController, platform, progressStore } = await launchPlayingApp();

  playbackController.setRate(0.5);
  await platform.audioPlayer.advancePlayback(4_000);

  expect(progressStore.getState().positionMs).toBe(2_000);
});

test('resumes at the same position after the native view was released', async () => {
  const { playbackController, platform } = await launchPlayingApp();
  await platform.audioPlayer.advancePlayback(5_000);
  platform.audioPlayer.clearSource();
  platform.audioPlayer.emit({ type: 'release' });

  playbackController.play();
  await platform.audioPlayer.advancePlayback(1_000);

  expect(platform.audioPlayer.state.positionMs).toBe(6_000);
});

test.each([
  { command: { type: 'pause' }, expectedState: { isPaused: true } },
  { command: { type: 'next' }, expectedState: { uri: DEVICE_SONGS[2].uri } },
  { command: { type: 'previous' }, expectedState: { uri: DEVICE_SONGS[0].uri } },
  { command: { type: 'seek', positionMs: 9_000 }, expectedState: { positionMs: 9_000 } },
])('executes the remote command $command.type', async ({ command, expectedState }) => {
  const { platform } = await launchPlayingApp({ startIndex: 1 });

  platform.mediaSession.emit(command);
  await flushPromises();

  expect(platform.audioPlayer.state).toMatchObject(expectedState);
});

test('executes the remote command play', async () => {
  const { playbackController, platform } = await launchPlayingApp();
  playbackController.pause();

  platform.mediaSession.emit({ type: 'play' });

  expect(platform.audioPlayer.isAudible()).toBe(true);
});
