import { buildAudioItem, TRACK_DURATION_MS } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { DEVICE_SONGS, DEVICE_TRACK_IDS, launchPlayingApp, playTracks } from '@test/playback';

test('shows the tags and the cover of the current track', async () => {
  const app = await launchTestApp({
    audioItems: [buildAudioItem({ artworkUri: 'content://art/1' })],
  });

  await playTracks(app, ['device:1']);

  expect(app.platform.mediaSession.setMetadata).toHaveBeenLastCalledWith({
    title: 'Another Mile of Sky',
    artistName: 'The Paper Terraces',
    albumTitle: 'Long Way Round',
    durationMs: TRACK_DURATION_MS,
    artworkUri: 'content://art/1',
  });
});

test('keeps the controls enabled across a track change', async () => {
  const { platform } = await launchPlayingApp();

  await platform.audioPlayer.playToEnd();

  expect(platform.mediaSession.enableControls).toHaveBeenCalledTimes(1);
  expect(platform.mediaSession.disableControls).not.toHaveBeenCalled();
});

test.each([
  ['pause', undefined, { isPlaying: false, positionMs: 2_000, rate: 1 }],
  ['seekTo', 50_000, { isPlaying: true, positionMs: 50_000, rate: 1 }],
  ['setRate', 0.8, { isPlaying: true, positionMs: 2_000, rate: 0.8 }],
])('sends the playback state after %s', async (command, parameter, expectedState) => {
  const { playbackController, platform } = await launchPlayingApp();
  await platform.audioPlayer.advancePlayback(2_000);

  playbackController[command](parameter);
  await flushPromises();

  expect(platform.mediaSession.setPlaybackState).toHaveBeenLastCalledWith(expectedState);
});

test('sends nothing while the position advances as expected', async () => {
  const { platform } = await launchPlayingApp();
  platform.mediaSession.setPlaybackState.mockClear();

  await platform.audioPlayer.advancePlayback(20_000);

  expect(platform.mediaSession.setPlaybackState).not.toHaveBeenCalled();
});

test.each([
  ['the queue is emptied', (app) => app.playbackController.removeEntry(1)],
  ['the native view is released', (app) => app.platform.audioPlayer.emit({ type: 'release' })],
])('disables the controls when %s', async (_description, runAction) => {
  const app = await launchPlayingApp({ trackIds: ['device:1'] });

  runAction(app);
  await flushPromises();

  expect(app.platform.mediaSession.disableControls).toHaveBeenCalledTimes(1);
});

test('plays although the controls cannot be enabled', async () => {
  const app = await launchTestApp({ audioItems: DEVICE_SONGS });
  app.platform.mediaSession.enableControls.mockRejectedValue(new Error('Service not allowed'));

  await playTracks(app, DEVICE_TRACK_IDS);

  expect(app.platform.audioPlayer.isAudible()).toBe(true);
});
