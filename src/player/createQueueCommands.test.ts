import { getUpcomingEntries, isShuffled } from '@/core/queue/queue';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import {
  DEVICE_SONGS,
  DEVICE_TRACK_IDS,
  getAudibleMedia,
  getCurrentTrackId,
  launchPlayingApp,
  listQueuedTrackIds,
  playTracks,
} from '@test/playback';

const FIRST_ENTRY_ID = 1;

test.each([
  ['playNext', [['device:3']], [1, 3, 2, 3]],
  ['addToQueue', [['device:1']], [1, 2, 3, 1]],
  ['moveUpcomingEntry', [0, 1], [1, 3, 2]],
  ['removeEntry', [2], [1, 3]],
  ['clearUpcoming', [], [1]],
])(
  '%s edits the queue without interrupting the track',
  async (command, parameters, expectedIds) => {
    const app = await launchPlayingApp();
    await app.platform.audioPlayer.advancePlayback(5_000);

    app.playbackController[command](...parameters);
    await app.platform.audioPlayer.advancePlayback(1_000);

    expect(listQueuedTrackIds(app)).toEqual(expectedIds.map((id) => `device:${id}`));
    expect(app.progressStore.getState().positionMs).toBe(6_000);
  },
);

test('turning shuffle on does not interrupt the track', async () => {
  const app = await launchPlayingApp({ startIndex: 1 });

  app.playbackController.toggleShuffle();

  expect(listQueuedTrackIds(app)[0]).toBe('device:2');
  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
});

describe('turning shuffle off', () => {
  // The current track leads a shuffled queue, so starting at the second one always changes the order.
  const launchShuffledApp = () => launchPlayingApp({ shuffle: true, startIndex: 1 });

  test('restores the order', async () => {
    const app = await launchShuffledApp();

    app.playbackController.toggleShuffle();

    expect(listQueuedTrackIds(app)).toEqual(DEVICE_TRACK_IDS);
  });

  test('does not interrupt the track', async () => {
    const app = await launchShuffledApp();
    await app.platform.audioPlayer.advancePlayback(5_000);

    app.playbackController.toggleShuffle();
    await app.platform.audioPlayer.advancePlayback(1_000);

    expect(getCurrentTrackId(app)).toBe('device:2');
    expect(app.progressStore.getState().positionMs).toBe(6_000);
  });
});

test('a new list keeps the shuffle mode', async () => {
  const app = await launchPlayingApp({ shuffle: true });

  await playTracks(app, DEVICE_TRACK_IDS);

  expect(isShuffled(app.queueStore.getState().queue)).toBe(true);
});

test('an empty list leaves the queue unchanged', async () => {
  const app = await launchPlayingApp();

  await playTracks(app, []);

  expect(listQueuedTrackIds(app)).toEqual(DEVICE_TRACK_IDS);
});

test('adding to an empty queue selects the track without playing it', async () => {
  const app = await launchTestApp({ audioItems: DEVICE_SONGS });

  app.playbackController.addToQueue(['device:2']);
  await flushPromises();

  expect(getCurrentTrackId(app)).toBe('device:2');
  expect(getAudibleMedia(app)).toBeUndefined();
});

test('adding to a queue whose current track is missing selects the added track', async () => {
  const app = await launchPlayingApp({ trackIds: ['device:missing'] });

  app.playbackController.addToQueue(['device:2']);

  expect(getCurrentTrackId(app)).toBe('device:2');
});

test('skipToEntry plays that entry', async () => {
  const app = await launchPlayingApp();

  app.playbackController.skipToEntry(getUpcomingEntries(app.queueStore.getState().queue)[1].id);
  await flushPromises();

  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[2].uri);
});

test('removing the current entry plays the next one', async () => {
  const app = await launchPlayingApp();

  app.playbackController.removeEntry(FIRST_ENTRY_ID);
  await flushPromises();

  expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
});

test('removing the only entry stops playback', async () => {
  const app = await launchPlayingApp({ trackIds: ['device:1'] });

  app.playbackController.removeEntry(FIRST_ENTRY_ID);

  expect(getAudibleMedia(app)).toBeUndefined();
  expect(app.playbackStore.getState()).toMatchObject({ status: 'idle', isPlaying: false });
});

test.each([
  ['off', 'all'],
  ['all', 'one'],
  ['one', 'off'],
])('cycles the repeat mode from %s to %s', async (repeatMode, expectedMode) => {
  const { playbackController, queueStore } = await launchTestApp();
  queueStore.setState({ repeatMode });

  playbackController.cycleRepeatMode();

  expect(queueStore.getState().repeatMode).toBe(expectedMode);
});
