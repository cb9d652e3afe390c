import { relaunchWithPendingScan } from '@test/downloads';
import {
  DEVICE_SONGS,
  getAudibleMedia,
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
