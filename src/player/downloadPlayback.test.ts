import { signIn, signOut } from '@test/appActions';
import {
  downloadProduct,
  launchMemberApp,
  listContainerPaths,
  refreshPurchases,
} from '@test/downloads';
import { buildAccount } from '@test/factories';
import { getUsedBytes } from '@test/fakes/createFakeFileStorage';
import { flushPromises } from '@test/flushPromises';
import { getSnackbarText } from '@test/getSnackbarText';
import {
  ALBUM_TRACK_IDS,
  corruptContainer,
  deferDecryptions,
  DEVICE_SONGS,
  getAudibleMedia,
  launchWithDownloadedAlbum,
  listDecryptedMedia,
  playTracks,
  pressPlay,
} from '@test/playback';

const ONE_HOUR_MS = 3_600_000;

async function launchPlayingDownloads(trackIds = ALBUM_TRACK_IDS) {
  const app = await launchWithDownloadedAlbum({ audioItems: DEVICE_SONGS });
  await playTracks(app, trackIds);
  return app;
}

describe('sign-out', () => {
  test('stops a store track', async () => {
    const app = await launchPlayingDownloads();

    await signOut(app);

    expect(getAudibleMedia(app)).toBeUndefined();
  });

  test('deletes the decrypted files', async () => {
    const app = await launchPlayingDownloads();

    await signOut(app);

    expect(listDecryptedMedia(app)).toEqual([]);
  });

  test('discards a decryption in progress', async () => {
    const app = await launchWithDownloadedAlbum();
    const resumeFunctions = deferDecryptions(app);
    await playTracks(app, ALBUM_TRACK_IDS);

    await signOut(app);
    resumeFunctions[0]();
    await flushPromises();

    expect(getAudibleMedia(app)).toBeUndefined();
    expect(listDecryptedMedia(app)).toEqual([]);
  });

  test('locks store tracks', async () => {
    const app = await launchPlayingDownloads();
    await signOut(app);

    await pressPlay(app);

    expect(getAudibleMedia(app)).toBeUndefined();
    expect(getSnackbarText(app)).toBe('Sign in to play this track');
  });

  test('lets a device track continue', async () => {
    const app = await launchPlayingDownloads(['device:1', 'album-1']);

    await signOut(app);

    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[0].uri);
  });

  test('deletes a store track that was decrypted while a device track played', async () => {
    const app = await launchPlayingDownloads(['device:1', 'album-1']);

    await signOut(app);

    expect(listDecryptedMedia(app)).toEqual([]);
  });
});

describe('sign-in', () => {
  test('of the same member plays the track with no new download', async () => {
    const app = await launchPlayingDownloads();
    await signOut(app);
    const startTask = jest.spyOn(app.platform.fileDownloader, 'startTask').mockClear();

    await signIn(app);
    await pressPlay(app);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
    expect(startTask).not.toHaveBeenCalled();
  });

  test("of another member does not play the first member's downloads", async () => {
    const app = await launchPlayingDownloads();
    app.server.data.account = buildAccount({ id: 'account-2', memberId: 'member-2' });

    await signIn(app);
    await pressPlay(app);

    expect(getAudibleMedia(app)).toBeUndefined();
    expect(listDecryptedMedia(app)).toEqual([]);
  });

  test("of another member keeps the first member's files", async () => {
    const app = await launchPlayingDownloads();
    app.server.data.account = buildAccount({ id: 'account-2', memberId: 'member-2' });

    await signIn(app);
    await pressPlay(app);

    expect(listContainerPaths(app)).toHaveLength(4);
  });
});

describe('without the server', () => {
  test('a launch with an expired token plays a download at once', async () => {
    const firstLaunch = await launchWithDownloadedAlbum();
    jest.setSystemTime(Date.now() + ONE_HOUR_MS);
    firstLaunch.server.setResponseMode('unresponsive');
    const app = await firstLaunch.relaunch();

    await playTracks(app, ALBUM_TRACK_IDS);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });

  test('the queue continues after a refused token refresh', async () => {
    const app = await launchPlayingDownloads();
    app.server.setResponseMode('refusing');

    await app.purchasesService.refresh();
    await app.platform.audioPlayer.playToEnd();
    await app.platform.audioPlayer.playToEnd();

    expect(app.authStore.getState().member?.isSessionExpired).toBe(true);
    expect(getAudibleMedia(app)).toBe('album-3.hiRes');
  });
});

describe('a corrupt container', () => {
  test('is reported and skipped without reaching the player', async () => {
    const app = await launchWithDownloadedAlbum();
    corruptContainer(app, 'album-1');
    const setSource = jest.spyOn(app.platform.audioPlayer, 'setSource');

    await playTracks(app, ALBUM_TRACK_IDS);

    expect(getSnackbarText(app)).toBe('“Harbour Lights 1” may be damaged. Download it again');
    expect(setSource).toHaveBeenCalledTimes(1);
    expect(getAudibleMedia(app)).toBe('album-2.hiRes');
  });

  test('of an ineligible product does not suggest a new download', async () => {
    const app = await launchWithDownloadedAlbum();
    app.server.data.products[0].multiDeviceEligible = false;
    await refreshPurchases(app);
    corruptContainer(app, 'album-1');

    await playTracks(app, ALBUM_TRACK_IDS);

    expect(getSnackbarText(app)).toBe(
      '“Harbour Lights 1” may be damaged and can no longer be downloaded',
    );
  });

  test('plays after it was downloaded again', async () => {
    const app = await launchWithDownloadedAlbum();
    corruptContainer(app, 'album-1');
    await playTracks(app, ['album-1']);

    await downloadProduct(app, 'album');
    await pressPlay(app);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });
});

describe('a full disk', () => {
  async function launchPlayingWithFreeBytes(freeBytes) {
    const app = await launchWithDownloadedAlbum();
    app.phone.disk.capacityBytes = getUsedBytes(app.phone.disk) + freeBytes;
    await playTracks(app, ALBUM_TRACK_IDS);
    return app;
  }

  test('is reported as such', async () => {
    const app = await launchPlayingWithFreeBytes(0);

    expect(getSnackbarText(app)).toBe('Not enough storage to play “Harbour Lights 1”');
  });

  test('deletes no download', async () => {
    const app = await launchPlayingWithFreeBytes(0);

    expect(listContainerPaths(app)).toHaveLength(4);
  });

  test('keeps the track current for Retry', async () => {
    const app = await launchPlayingWithFreeBytes(0);
    app.phone.disk.capacityBytes = Infinity;

    await pressPlay(app);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });

  test('with room for one decrypted track still plays the next one', async () => {
    const app = await launchPlayingWithFreeBytes(4_000);

    await app.platform.audioPlayer.playToEnd();

    expect(getAudibleMedia(app)).toBe('album-2.hiRes');
  });
});

test('a product that became ineligible still plays', async () => {
  const app = await launchWithDownloadedAlbum();
  app.server.data.products[0].multiDeviceEligible = false;
  await app.purchasesService.refresh();

  await playTracks(app, ALBUM_TRACK_IDS);

  expect(app.purchasesStore.getState().products[0].downloadEligibility).toBe('none');
  expect(getAudibleMedia(app)).toBe('album-1.hiRes');
});

test('deleting the download of the current track stops it and deletes its copy', async () => {
  const app = await launchPlayingDownloads();

  await app.downloadService.deleteDownloads(['album']);
  await flushPromises();

  expect(getAudibleMedia(app)).toBeUndefined();
  expect(listDecryptedMedia(app)).toEqual([]);
});

describe('an upgrade of the current track', () => {
  async function upgradeWhilePlaying() {
    const app = await launchMemberApp();
    app.settingsStore.setState({ preferHiRes: false });
    await downloadProduct(app);
    await playTracks(app, ['product-1-1']);
    app.queueStore.setState({ repeatMode: 'all' });
    await app.downloadService.upgradeProduct('product-1');
    await flushPromises();
    return app;
  }

  test('does not interrupt it', async () => {
    expect(getAudibleMedia(await upgradeWhilePlaying())).toBe('product-1-1.k320');
  });

  test('is heard from the next pass', async () => {
    const app = await upgradeWhilePlaying();

    await app.platform.audioPlayer.playToEnd();

    expect(getAudibleMedia(app)).toBe('product-1-1.hiRes');
  });
});
