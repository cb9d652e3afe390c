import { returnToApp } from '@test/appActions';
import { buildAudioItem } from '@test/factories';
import { launchTestApp } from '@test/launchTestApp';

function getSongIds({ libraryStore }) {
  return libraryStore.getState().songs.map((song) => song.id);
}

function launchWithOneTrack(musicPermission = 'granted') {
  return launchTestApp({ audioItems: [buildAudioItem()], musicPermission });
}

describe('music permission', () => {
  async function launchAndRefuse(answer) {
    const app = await launchWithOneTrack('undetermined');
    app.platform.deviceLibrary.setRequestAnswer(answer);
    await app.libraryService.requestMusicAccess();
    return app;
  }

  test('is not requested at launch', async () => {
    const { platform } = await launchWithOneTrack('undetermined');

    expect(platform.deviceLibrary.requestPermission).not.toHaveBeenCalled();
  });

  test('lists the device tracks once it is granted', async () => {
    const app = await launchWithOneTrack('undetermined');

    await app.libraryService.requestMusicAccess();

    expect(getSongIds(app)).toEqual(['device:1']);
  });

  test.each(['denied', 'blocked'])(
    'stays %s after a relaunch, although Android reports undetermined',
    async (answer) => {
      const app = await launchAndRefuse(answer);
      app.phone.musicPermission = 'undetermined';

      const { libraryStore } = await app.relaunch();

      expect(libraryStore.getState().musicPermission).toBe(answer);
    },
  );

  test('is undetermined again after Android resets a grant', async () => {
    const app = await launchWithOneTrack();
    app.phone.musicPermission = 'undetermined';

    const { libraryStore } = await app.relaunch();

    expect(libraryStore.getState().musicPermission).toBe('undetermined');
  });

  test('a request opens the system settings when it was already blocked', async () => {
    const { libraryService, platform } = await launchWithOneTrack('blocked');

    await libraryService.requestMusicAccess();

    expect(platform.deviceLibrary.openPermissionSettings).toHaveBeenCalled();
  });

  test('a refusal in the dialog does not open the system settings', async () => {
    const { platform } = await launchAndRefuse('blocked');

    expect(platform.deviceLibrary.openPermissionSettings).not.toHaveBeenCalled();
  });

  test('can be granted on a phone that restored a blocked answer from a backup', async () => {
    const app = await launchAndRefuse('blocked');
    app.phone.musicPermission = 'undetermined';
    const restoredApp = await app.relaunch();

    await restoredApp.libraryService.requestMusicAccess();

    expect(getSongIds(restoredApp)).toEqual(['device:1']);
  });

  test('a grant in the system settings applies on returning to the app', async () => {
    const app = await launchWithOneTrack('blocked');
    app.phone.musicPermission = 'granted';

    await returnToApp(app);

    expect(getSongIds(app)).toEqual(['device:1']);
  });

  test('a revocation removes the device tracks', async () => {
    const app = await launchWithOneTrack();
    app.phone.musicPermission = 'blocked';

    await returnToApp(app);

    expect(getSongIds(app)).toEqual([]);
  });

  test('reports system settings that fail to open', async () => {
    const { libraryService, platform, snackbarStore } = await launchWithOneTrack('denied');
    platform.deviceLibrary.openPermissionSettings.mockRejectedValue(new Error('No activity'));

    await libraryService.openPermissionSettings();

    expect(snackbarStore.getState().message.kind).toBe('error');
  });
});

describe('device tracks', () => {
  test.each([undefined, '  '])('a tag of %j reads as unknown', async (tag) => {
    const { libraryStore } = await launchTestApp({
      audioItems: [buildAudioItem({ title: tag, artistName: tag, albumTitle: tag })],
    });

    expect(libraryStore.getState().songs).toMatchObject([
      { title: 'Unknown title', artistName: 'Unknown artist', albumTitle: 'Unknown album' },
    ]);
  });

  test('the file name stands in for a missing title', async () => {
    const { libraryStore } = await launchTestApp({
      audioItems: [buildAudioItem({ title: undefined, filePath: '/Music/take.2.flac' })],
    });

    expect(libraryStore.getState().songs[0].title).toBe('take.2');
  });

  test('a track added meanwhile appears on returning to the app', async () => {
    const app = await launchWithOneTrack();
    app.phone.audioItems.push(buildAudioItem({ id: '2' }));

    await returnToApp(app);

    expect(getSongIds(app)).toEqual(['device:1', 'device:2']);
  });

  test('an id survives a tag edit', async () => {
    const app = await launchWithOneTrack();
    app.phone.audioItems[0].title = 'Edited';

    await returnToApp(app);

    expect(app.libraryStore.getState().songs).toMatchObject([{ id: 'device:1', title: 'Edited' }]);
  });

  test('an id survives a relaunch on an Android phone', async () => {
    const app = await (await launchWithOneTrack()).relaunch({ systemDeviceId: 'phone-a' });

    const relaunchedApp = await app.relaunch({ systemDeviceId: 'phone-a' });

    expect(getSongIds(relaunchedApp)).toEqual(getSongIds(app));
  });

  test('an id from a backup matches no track of another Android phone', async () => {
    const app = await (await launchWithOneTrack()).relaunch({ systemDeviceId: 'phone-a' });

    const restoredApp = await app.relaunch({ systemDeviceId: 'phone-b' });

    expect(getSongIds(restoredApp)).not.toEqual(getSongIds(app));
  });

  test('an unchanged track keeps its identity when another is added', async () => {
    const app = await launchWithOneTrack();
    const [track] = app.libraryStore.getState().songs;
    app.phone.audioItems.push(buildAudioItem({ id: '2' }));

    await returnToApp(app);

    expect(app.libraryStore.getState().songs).toContain(track);
  });

  test('a rescan of 20,000 unchanged tracks changes no state, in whatever order they come', async () => {
    const audioItems = Array.from({ length: 20_000 }, (_, index) =>
      buildAudioItem({ id: String(index) }),
    );
    const app = await launchTestApp({ audioItems });
    const listener = jest.fn();
    app.libraryStore.subscribe(() => listener());
    audioItems.reverse();

    await returnToApp(app);

    expect(app.platform.deviceLibrary.queryAudioItems).toHaveBeenCalledTimes(2);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a failed rescan is reported and keeps the tracks', async () => {
    const app = await launchWithOneTrack();
    app.platform.deviceLibrary.queryAudioItems.mockRejectedValue(new Error('No cursor'));

    await returnToApp(app);

    expect(app.libraryStore.getState()).toMatchObject({
      deviceQueryStatus: 'failed',
      songs: [{ id: 'device:1' }],
    });
  });

  test('launch does not wait for the query', async () => {
    const app = await launchWithOneTrack();
    const deviceLibrary = {
      ...app.platform.deviceLibrary,
      queryAudioItems: () => new Promise(() => {}),
    };

    const { libraryStore } = await app.relaunch({ deviceLibrary });

    expect(libraryStore.getState().isLoaded).toBe(false);
  });
});

describe('saved choices', () => {
  test('the sort order survives a relaunch', async () => {
    const app = await launchTestApp();
    app.libraryStore.getState().setSortOrder('albums', 'dateAdded');

    const { libraryStore } = await app.relaunch();

    expect(libraryStore.getState().sortOrders).toMatchObject({
      songs: 'title',
      albums: 'dateAdded',
    });
  });

  test('recent searches survive a relaunch', async () => {
    const app = await launchTestApp();
    app.searchStore.getState().addRecentQuery('ferry');

    const { searchStore } = await app.relaunch();

    expect(searchStore.getState().recentQueries).toEqual(['ferry']);
  });

  test('a corrupt sort order loses neither the tracks nor the recent searches', async () => {
    const app = await launchWithOneTrack();
    app.searchStore.getState().addRecentQuery('ferry');
    await app.phone.keyValueStorage.multiSet([['library', '{"version":']]);

    const relaunchedApp = await app.relaunch();

    expect(getSongIds(relaunchedApp)).toEqual(['device:1']);
    expect(relaunchedApp.searchStore.getState().recentQueries).toEqual(['ferry']);
  });
});
