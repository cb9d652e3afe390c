// No test in this file runs a timer or a React render, as on Android with the screen off.
import { TRACK_DURATION_MS } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { getSnackbarText } from '@test/getSnackbarText';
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
import { getPlayCount } from '@test/playlists';

function listPlayCounts(app) {
  return DEVICE_TRACK_IDS.map((trackId) => getPlayCount(app, trackId));
}

describe('at the end of a track', () => {
  test.each([
    { repeatMode: 'off', startIndex: 0, expectedIndex: 1 },
    { repeatMode: 'all', startIndex: 2, expectedIndex: 0 },
    { repeatMode: 'one', startIndex: 1, expectedIndex: 1 },
  ])(
    'repeat $repeatMode continues from track $startIndex with track $expectedIndex',
    async ({ repeatMode, startIndex, expectedIndex }) => {
      const app = await launchPlayingApp({ startIndex });
      app.queueStore.setState({ repeatMode });
      app.platform.foregroundMonitor.setForeground(false);

      await app.platform.audioPlayer.advancePlayback(TRACK_DURATION_MS + 1_000);

      expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[expectedIndex].uri);
      expect(app.progressStore.getState().positionMs).toBe(1_000);
    },
  );

  test('the last track rewinds and pauses', async () => {
    const app = await launchPlayingApp({ startIndex: 2 });

    await app.platform.audioPlayer.playToEnd();

    expect(getCurrentTrackId(app)).toBe('device:3');
    expect(app.platform.audioPlayer.state).toMatchObject({ isPaused: true, positionMs: 0 });
    expect(app.playbackStore.getState().isPlaying).toBe(false);
  });

  test('repeat all keeps the shuffled order', async () => {
    const { platform, queueStore } = await launchPlayingApp({ shuffle: true });
    queueStore.setState({ repeatMode: 'all' });
    const { shuffledEntries } = queueStore.getState().queue;

    await platform.audioPlayer.advancePlayback(4 * TRACK_DURATION_MS);

    expect(queueStore.getState().queue.currentIndex).toBe(1);
    expect(queueStore.getState().queue.shuffledEntries).toBe(shuffledEntries);
  });
});

describe('a play', () => {
  test.each([
    { durationMs: 200_000, listenedMs: 29_750, expectedCount: 0 },
    { durationMs: 200_000, listenedMs: 30_000, expectedCount: 1 },
    { durationMs: 40_000, listenedMs: 19_750, expectedCount: 0 },
    { durationMs: 40_000, listenedMs: 20_000, expectedCount: 1 },
  ])(
    'counts $expectedCount after $listenedMs of $durationMs ms',
    async ({ durationMs, listenedMs, expectedCount }) => {
      const app = await launchTestApp({ audioItems: DEVICE_SONGS });
      app.platform.audioPlayer.durationsMsByUri.set(DEVICE_SONGS[0].uri, durationMs);
      await playTracks(app, DEVICE_TRACK_IDS);

      await app.platform.audioPlayer.advancePlayback(listenedMs);

      expect(listPlayCounts(app)).toEqual([expectedCount, 0, 0]);
    },
  );

  test('is saved in the background', async () => {
    const app = await launchPlayingApp();
    app.platform.foregroundMonitor.setForeground(false);

    await app.platform.audioPlayer.advancePlayback(TRACK_DURATION_MS + 30_000);

    expect(listPlayCounts(await app.relaunch())).toEqual([1, 1, 0]);
  });

  test('is not counted for a seek past the threshold', async () => {
    const app = await launchPlayingApp();

    app.playbackController.seekTo(150_000);
    await app.platform.audioPlayer.advancePlayback(5_000);

    expect(listPlayCounts(app)).toEqual([0, 0, 0]);
  });

  test('is not counted again after a seek to the start', async () => {
    const app = await launchPlayingApp();
    await app.platform.audioPlayer.advancePlayback(40_000);

    app.playbackController.seekTo(0);
    await app.platform.audioPlayer.advancePlayback(40_000);

    expect(listPlayCounts(app)).toEqual([1, 0, 0]);
  });

  test('is counted for each entry of a track that is queued twice', async () => {
    const app = await launchPlayingApp({ trackIds: ['device:1', 'device:1'] });

    await app.platform.audioPlayer.advancePlayback(2 * TRACK_DURATION_MS);

    expect(listPlayCounts(app)).toEqual([2, 0, 0]);
  });

  test("is not counted from the previous track's late progress event", async () => {
    const app = await launchPlayingApp();
    const lateEvent = { type: 'progress', positionMs: 120_000 };

    app.playbackController.skipToNext();
    app.platform.audioPlayer.emit(lateEvent);
    await flushPromises();
    app.platform.audioPlayer.emit(lateEvent);

    expect(listPlayCounts(app)).toEqual([0, 0, 0]);
  });
});

describe('an unplayable track', () => {
  async function launchWithUndecodableSongs(songs) {
    const app = await launchTestApp({ audioItems: DEVICE_SONGS });
    songs.forEach(({ uri }) => app.platform.audioPlayer.undecodableUris.add(uri));
    return app;
  }

  test('that cannot be decoded is reported and skipped', async () => {
    const app = await launchWithUndecodableSongs([DEVICE_SONGS[0]]);

    await playTracks(app, DEVICE_TRACK_IDS);

    expect(getSnackbarText(app)).toBe("Can't play “Song 1”");
    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
  });

  test('that is missing is reported and skipped, and stays in the queue', async () => {
    const app = await launchPlayingApp({ trackIds: ['device:missing', 'device:2'] });

    expect(getSnackbarText(app)).toBe('Skipped 1 unavailable track');
    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[1].uri);
    expect(listQueuedTrackIds(app)).toEqual(['device:missing', 'device:2']);
  });

  test.each([
    ['undecodable', DEVICE_TRACK_IDS],
    ['missing', ['device:8', 'device:9']],
  ])('stops a repeating queue in which every track is %s', async (_reason, trackIds) => {
    const app = await launchWithUndecodableSongs(DEVICE_SONGS);
    app.queueStore.setState({ repeatMode: 'all' });

    await playTracks(app, trackIds);

    expect(app.playbackStore.getState()).toMatchObject({ status: 'failed', isPlaying: false });
  });

  test('continues at the position of its failure after Retry', async () => {
    const { playbackController, platform } = await launchPlayingApp({ trackIds: ['device:1'] });
    await platform.audioPlayer.advancePlayback(8_000);
    platform.audioPlayer.emit({ type: 'error', cause: 'Read error' });

    playbackController.retry();
    await platform.audioPlayer.advancePlayback(1_000);

    expect(platform.audioPlayer.state.positionMs).toBe(9_000);
  });
});
