import { flushPromises } from '@test/flushPromises';
import {
  DEVICE_SONGS,
  DEVICE_TRACK_IDS,
  getAudibleMedia,
  getCurrentTrackId,
  launchPlayingApp,
  playTracks,
} from '@test/playback';

const LONG_LIST = Array.from({ length: 20_000 }, (_, index) => DEVICE_TRACK_IDS[index % 3]);

test.each([
  { entryCount: 3, trackIds: DEVICE_TRACK_IDS },
  { entryCount: 20_000, trackIds: LONG_LIST },
])('restores a shuffled, repeating queue of $entryCount entries', async ({ trackIds }) => {
  const app = await launchPlayingApp({ trackIds, shuffle: true });
  app.playbackController.cycleRepeatMode();
  app.playbackController.skipToNext();

  const { queueStore } = await app.relaunch();

  expect(queueStore.getState()).toEqual(app.queueStore.getState());
});

test('restores paused, without a source', async () => {
  const app = await launchPlayingApp();

  const { playbackStore, platform } = await app.relaunch();

  expect(playbackStore.getState()).toMatchObject({ status: 'idle', isPlaying: false });
  expect(platform.audioPlayer.state.isLoaded).toBe(false);
});

test('restores without enabling the lock-screen controls', async () => {
  const app = await launchPlayingApp();

  const { platform } = await app.relaunch();

  expect(platform.mediaSession.enableControls).not.toHaveBeenCalled();
});

test('resumes at the exact position of a pause', async () => {
  const firstLaunch = await launchPlayingApp({ startIndex: 1 });
  await firstLaunch.platform.audioPlayer.advancePlayback(10_250);
  firstLaunch.playbackController.pause();
  const app = await firstLaunch.relaunch();

  app.playbackController.play();
  await flushPromises();

  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
  expect(app.platform.audioPlayer.state.positionMs).toBe(10_250);
});

test('saves the position every 3 s of playback', async () => {
  const app = await launchPlayingApp();
  await app.platform.audioPlayer.advancePlayback(10_250);

  const { progressStore } = await app.relaunch();

  expect(progressStore.getState().positionMs).toBe(9_000);
});

test('writes only the cursor at a track change', async () => {
  const { playbackController, phone } = await launchPlayingApp({
    trackIds: LONG_LIST,
    shuffle: true,
  });
  const multiSet = jest.spyOn(phone.keyValueStorage, 'multiSet');

  playbackController.skipToNext();
  await flushPromises();

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(new Set(writtenKeys)).toEqual(new Set(['queueCursor']));
});

test('does not count a pass again after a relaunch', async () => {
  const firstLaunch = await launchPlayingApp();
  await firstLaunch.platform.audioPlayer.advancePlayback(40_000);
  const { playbackController, platform, playHistoryStore } = await firstLaunch.relaunch();
  const history = playHistoryStore.getState();

  playbackController.play();
  await platform.audioPlayer.advancePlayback(40_000);

  expect(playHistoryStore.getState()).toBe(history);
});

test('ignores a position that was saved for an earlier queue', async () => {
  const firstLaunch = await launchPlayingApp();
  await firstLaunch.platform.audioPlayer.advancePlayback(9_000);
  const { values } = firstLaunch.phone.keyValueStorage;
  const earlierCursor = values.get('queueCursor');
  await playTracks(firstLaunch, ['device:3']);
  values.set('queueCursor', earlierCursor);

  const app = await firstLaunch.relaunch();

  expect(getCurrentTrackId(app)).toBe('device:3');
  expect(app.progressStore.getState().positionMs).toBe(0);
});
