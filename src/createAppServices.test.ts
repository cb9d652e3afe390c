import { returnToApp } from '@test/appActions';
import {
  downloadProduct,
  launchMemberApp,
  launchWithDownload,
  listDownloadedTrackIds,
  updateSettings,
} from '@test/downloads';
import { flushPromises } from '@test/flushPromises';
import { getSnackbarText } from '@test/getSnackbarText';
import { launchTestApp } from '@test/launchTestApp';
import { getAudibleMedia, playTracks } from '@test/playback';
import { createPlaylist, getPlaylists } from '@test/playlists';

describe('when AsyncStorage rejects every read', () => {
  function relaunchWithFailingReads(app) {
    const rejectRead = () => Promise.reject(new Error('I/O error'));
    return app.relaunch({
      keyValueStorage: {
        ...app.phone.keyValueStorage,
        multiGet: rejectRead,
        getAllKeys: rejectRead,
      },
    });
  }

  test('the app starts and reports it', async () => {
    const app = await relaunchWithFailingReads(await launchTestApp());

    expect(getSnackbarText(app)).toBe("Couldn't open your saved data. Restart the app");
  });

  test('a download plays', async () => {
    const app = await relaunchWithFailingReads(await launchWithDownload());

    await playTracks(app, ['product-1-1']);

    expect(getAudibleMedia(app)).toBe('product-1-1.hiRes');
  });

  test('a purchase can be downloaded', async () => {
    const app = await relaunchWithFailingReads(await launchMemberApp());

    await downloadProduct(app);

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
  });

  test('no default is saved over a stored value', async () => {
    const firstLaunch = await launchTestApp();
    await updateSettings(firstLaunch, { lyricFontSize: 32 });
    const secondLaunch = await relaunchWithFailingReads(firstLaunch);

    await updateSettings(secondLaunch, { wifiOnly: false });

    expect((await secondLaunch.relaunch()).settingsStore.getState().lyricFontSize).toBe(32);
  });
});

test('repeats a save that failed on a full disk when the user returns to the app', async () => {
  const app = await launchTestApp();
  jest
    .spyOn(app.phone.keyValueStorage, 'multiSet')
    .mockRejectedValueOnce(new Error('Disk is full'));
  createPlaylist(app, ['device:1']);
  await flushPromises();

  await returnToApp(app);

  expect(getPlaylists(await app.relaunch())).toEqual({ Drive: ['device:1'] });
});
