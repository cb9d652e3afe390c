import { downloadProduct, launchMemberApp, listTransferStates } from '@test/downloads';
import { flushPromises } from '@test/flushPromises';
import {
  buildClip,
  corruptContainer,
  DEVICE_SONGS,
  DEVICE_TRACK_IDS,
  getAudibleMedia,
  listDecryptedMedia,
  playTracks,
} from '@test/playback';

/** Opens the clip while music plays. */
async function launchWithOpenClip(arrange = () => {}) {
  const app = await launchMemberApp({ products: [buildClip()], audioItems: DEVICE_SONGS });
  await downloadProduct(app, 'clip');
  await playTracks(app, DEVICE_TRACK_IDS);
  arrange(app);
  app.videoController.openClip('clip-1');
  await flushPromises();
  return app;
}

test('plays the decrypted clip instead of the music', async () => {
  const app = await launchWithOpenClip();

  expect(getAudibleMedia(app, app.platform.videoPlayer)).toBe('clip-1.video');
  expect(getAudibleMedia(app)).toBeUndefined();
});

test('closing stops the clip and deletes its decrypted file', async () => {
  const app = await launchWithOpenClip();

  app.videoController.closeClip();
  await flushPromises();

  expect(app.platform.videoPlayer.isAudible()).toBe(false);
  expect(listDecryptedMedia(app)).toEqual([]);
});

test('continues from a position that was chosen after the end', async () => {
  const { videoController, videoStore, platform } = await launchWithOpenClip();
  await platform.videoPlayer.playToEnd();

  videoController.seekTo(50_000);
  videoController.play();
  await platform.videoPlayer.advancePlayback(1_000);

  expect(videoStore.getState().positionMs).toBe(51_000);
});

test.each([
  ['in the background', (platform) => platform.foregroundMonitor.setForeground(false)],
  [
    'for unplugged headphones',
    (platform) => platform.videoPlayer.emit({ type: 'outputDisconnect' }),
  ],
])('pauses %s', async (_description, interruptPlayback) => {
  const { platform } = await launchWithOpenClip();

  interruptPlayback(platform);

  expect(platform.videoPlayer.isAudible()).toBe(false);
});

test('the headset button controls the clip and not the music', async () => {
  const { videoController, platform } = await launchWithOpenClip();
  videoController.pause();

  platform.mediaSession.emit({ type: 'play' });

  expect(platform.videoPlayer.isAudible()).toBe(true);
  expect(platform.audioPlayer.isAudible()).toBe(false);
});

test('a remote Pause during a call keeps the clip paused after it', async () => {
  const { videoPlayer, mediaSession } = (await launchWithOpenClip()).platform;

  videoPlayer.emit({ type: 'audioFocus', hasAudioFocus: false });
  mediaSession.emit({ type: 'pause' });
  videoPlayer.emit({ type: 'audioFocus', hasAudioFocus: true });

  expect(videoPlayer.isAudible()).toBe(false);
});

test('the media session shows the clip only while it is open', async () => {
  const { videoController, platform } = await launchWithOpenClip();

  videoController.closeClip();
  await flushPromises();

  const titles = platform.mediaSession.setMetadata.mock.calls.map(([{ title }]) => title);
  expect(titles).toEqual(['Song 1', 'August Wires', 'Song 1']);
});

test('sign-out stops the clip and deletes its decrypted file', async () => {
  const app = await launchWithOpenClip();

  await app.sessionService.signOut();
  await flushPromises();

  expect(app.platform.videoPlayer.isAudible()).toBe(false);
  expect(listDecryptedMedia(app)).toEqual([]);
});

test('a corrupt clip fails and becomes downloadable again', async () => {
  const app = await launchWithOpenClip((app) => corruptContainer(app, 'clip-1'));

  expect(app.videoStore.getState().status).toBe('failed');
  expect(listTransferStates(app)).toEqual([{ status: 'failed', reason: 'corrupt' }]);
});
