import {
  buildAlbum,
  downloadProduct,
  launchMemberApp,
  relaunchWithPendingScan,
} from '@test/downloads';
import { flushPromises } from '@test/flushPromises';
import {
  corruptContainer,
  DEVICE_SONGS,
  getAudibleMedia,
  getCurrentTrackId,
  launchPlayingApp,
  launchWithDownloadedAlbum,
  playTracks,
  pressPlay,
} from '@test/playback';

const SAVED_POSITION_MS = 9_000;

async function restoreQueueDuringScan(trackIds = ['album-1', 'device:1']) {
  const firstLaunch = await launchWithDownloadedAlbum({ audioItems: DEVICE_SONGS });
  await playTracks(firstLaunch, trackIds);
  await firstLaunch.platform.audioPlayer.advancePlayback(SAVED_POSITION_MS);
  return relaunchWithPendingScan(firstLaunch);
}

async function pressPrevious({ playbackController }) {
  playbackController.skipToPrevious();
  await flushPromises();
}

describe('before the library has loaded', () => {
  test('Play resumes the restored track once it is found', async () => {
    const app = await restoreQueueDuringScan();

    await pressPlay(app);
    await app.finishScan();

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
    expect(app.platform.audioPlayer.state.positionMs).toBe(SAVED_POSITION_MS);
  });

  test('Play skips the restored track once it is known to be missing', async () => {
    const app = await restoreQueueDuringScan();
    await app.platform.documentStorage.deletePath('downloads');

    await pressPlay(app);
    await app.finishScan();

    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[0].uri);
  });

  test('Play does not wait for a track that is already known', async () => {
    const app = await restoreQueueDuringScan(['device:1']);

    await pressPlay(app);

    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[0].uri);
  });

  test('Pause cancels a Play that is waiting', async () => {
    const app = await restoreQueueDuringScan();
    await pressPlay(app);

    app.playbackController.pause();
    await app.finishScan();

    expect(getAudibleMedia(app)).toBeUndefined();
  });

  test('adding to the queue keeps the restored position', async () => {
    const firstLaunch = await launchPlayingApp();
    await firstLaunch.platform.audioPlayer.advancePlayback(SAVED_POSITION_MS);
    const queryAudioItems = () => new Promise(() => {});
    const { playbackController, progressStore } = await firstLaunch.relaunch({
      deviceLibrary: { ...firstLaunch.platform.deviceLibrary, queryAudioItems },
    });

    playbackController.addToQueue(['device:2']);

    expect(progressStore.getState().positionMs).toBe(SAVED_POSITION_MS);
  });

  test('Next does not skip a download that is not scanned yet', async () => {
    const app = await restoreQueueDuringScan(['device:1', 'album-1', 'device:2']);

    app.playbackController.skipToNext();
    await app.finishScan();

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });
});

describe('a damaged track', () => {
  /** Leaves `album-2` playing, early enough for Previous to leave it. */
  async function skipDamagedTrack() {
    const app = await launchWithDownloadedAlbum();
    corruptContainer(app, 'album-1');
    await playTracks(app, ['album-1', 'album-2']);
    await app.platform.audioPlayer.advancePlayback(1_000);
    return app;
  }

  test('plays with Previous once it was downloaded again', async () => {
    const app = await skipDamagedTrack();
    await downloadProduct(app, 'album');

    await pressPrevious(app);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });

  test('plays with repeat-all once it was downloaded again', async () => {
    const app = await skipDamagedTrack();
    app.queueStore.setState({ repeatMode: 'all' });
    await downloadProduct(app, 'album');

    await app.platform.audioPlayer.playToEnd();

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });
});

describe('a download that the player could not decode', () => {
  async function skipUndecodableTrack() {
    const app = await launchMemberApp({ products: [buildAlbum('album', 3)] });
    app.settingsStore.setState({ preferHiRes: false });
    await app.downloadService.downloadTracks(['album-1', 'album-2']);
    await flushPromises();
    await playTracks(app, ['album-1', 'album-2']);
    app.platform.audioPlayer.emit({ type: 'error', cause: 'Cannot decode' });
    await app.platform.audioPlayer.advancePlayback(1_000);
    return app;
  }

  test('plays once its file is replaced without a deletion', async () => {
    const app = await skipUndecodableTrack();
    await app.downloadService.upgradeProduct('album');
    await flushPromises();

    await pressPrevious(app);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });

  test('stays skipped when another track of its album is downloaded', async () => {
    const app = await skipUndecodableTrack();
    await downloadProduct(app, 'album');

    app.playbackController.skipToPrevious();

    expect(getCurrentTrackId(app)).toBe('album-2');
  });
});
