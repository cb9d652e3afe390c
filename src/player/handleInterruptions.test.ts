import { signOut } from '@test/appActions';
import {
  DEVICE_SONGS,
  launchPlayingApp,
  launchWithDownloadedAlbum,
  playTracks,
} from '@test/playback';

const FOCUS_LOSS = { type: 'audioFocus', hasAudioFocus: false };
const FOCUS_GAIN = { type: 'audioFocus', hasAudioFocus: true };
const OUTPUT_DISCONNECT = { type: 'outputDisconnect' };

test.each([
  ['a call on Android', FOCUS_LOSS],
  ['unplugged headphones on Android', OUTPUT_DISCONNECT],
  ['an interruption on iOS', { type: 'pause' }],
])('pauses for %s', async (_description, event) => {
  const { platform, playbackStore } = await launchPlayingApp();
  await platform.audioPlayer.advancePlayback(1_000);

  platform.audioPlayer.emit(event);

  expect(playbackStore.getState().isPlaying).toBe(false);
  expect(platform.audioPlayer.state.isPaused).toBe(true);
});

test('resumes when the call ends', async () => {
  const { audioPlayer } = (await launchPlayingApp()).platform;

  audioPlayer.emit(FOCUS_LOSS);
  audioPlayer.emit(FOCUS_GAIN);

  expect(audioPlayer.isAudible()).toBe(true);
});

test('does not resume music that was paused before the call', async () => {
  const { playbackController, platform } = await launchPlayingApp();
  playbackController.pause();

  platform.audioPlayer.emit(FOCUS_LOSS);
  platform.audioPlayer.emit(FOCUS_GAIN);

  expect(platform.audioPlayer.isAudible()).toBe(false);
});

test('does not resume when the headphones were unplugged during the call', async () => {
  const { audioPlayer } = (await launchPlayingApp()).platform;

  audioPlayer.emit(FOCUS_LOSS);
  audioPlayer.emit(OUTPUT_DISCONNECT);
  audioPlayer.emit(FOCUS_GAIN);

  expect(audioPlayer.isAudible()).toBe(false);
});

test('does not resume after a remote Pause during the call', async () => {
  const { audioPlayer, mediaSession } = (await launchPlayingApp()).platform;

  audioPlayer.emit(FOCUS_LOSS);
  mediaSession.emit({ type: 'pause' });
  audioPlayer.emit(FOCUS_GAIN);

  expect(audioPlayer.isAudible()).toBe(false);
});

test('does not start the next track when the current one was stopped during the call', async () => {
  const app = await launchWithDownloadedAlbum({ audioItems: DEVICE_SONGS });
  await playTracks(app, ['album-1', 'device:1']);

  app.platform.audioPlayer.emit(FOCUS_LOSS);
  await signOut(app);
  app.platform.audioPlayer.emit(FOCUS_GAIN);

  expect(app.playbackStore.getState().isPlaying).toBe(false);
});
