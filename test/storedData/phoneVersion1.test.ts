// phoneVersion1.json is what release 1 stored on a used phone. Never edit it: add a migration.
import { getVisibleKeys } from '@/core/menu/menuLayout';
import { resolveDeviceId } from '@/services/auth/resolveDeviceId';
import { selectOffsetMs } from '@/stores/lyricsStore';
import { selectTransfers } from '@/stores/transferStore';
import { getDownload } from '@test/downloads';
import { buildAccount } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { listLineTexts } from '@test/lyrics';
import { DEVICE_SONGS, getAudibleMedia, playTracks, pressPlay } from '@test/playback';
import { getPlayCount, getPlaylists } from '@test/playlists';

import storedData from './phoneVersion1.json';

const ANDROID_ID = '9774d56d682e549c';
const DEVICE_TRACK_ID = 'device:4d853cd5-1';
const STORE_TRACK_ID = 'product-1-1';

function addEntries(map, record, convertText = (text) => text) {
  Object.entries(record).forEach(([key, text]) => map.set(key, convertText(text)));
}

async function launchOffline(overrides = {}) {
  const { asyncStorage, keystore, textFiles, base64Files } = { ...storedData, ...overrides };
  const app = await launchTestApp({ connectionType: 'offline', audioItems: DEVICE_SONGS });
  const { keyValueStorage, secureStore, disk } = app.phone;
  addEntries(keyValueStorage.values, asyncStorage);
  addEntries(secureStore.values, keystore);
  addEntries(disk.documents, textFiles, (text) => Buffer.from(text));
  addEntries(disk.documents, base64Files, (text) => Buffer.from(text, 'base64'));
  return app.relaunch({ systemDeviceId: ANDROID_ID });
}

describe('the keystore', () => {
  test('keeps the member signed in', async () => {
    const { authStore } = await launchOffline();

    expect(authStore.getState().member).toMatchObject({
      account: buildAccount(),
      isSessionExpired: false,
    });
  });

  test('keeps the device id that an iPhone generated', async () => {
    const { platform } = await launchOffline();

    const deviceId = await resolveDeviceId({ ...platform, systemDeviceId: undefined });

    expect(deviceId).toBe(JSON.parse(storedData.keystore.deviceId).value);
  });

  test('keeps a sign-in in progress', async () => {
    const { platform, server } = await launchOffline();
    const { state } = JSON.parse(storedData.keystore.pendingSignIn).value;
    platform.networkMonitor.setConnectionType('unmetered');

    platform.authBrowser.emitRedirect(`otodana://auth/callback?code=test-code&state=${state}`);
    await flushPromises();

    expect(server.requestLog).toContain('POST /auth/token');
  });
});

describe('AsyncStorage', () => {
  test.each([
    [
      'settingsStore',
      {
        preferHiRes: false,
        wifiOnly: false,
        appearance: 'dark',
        lyricFontSize: 30,
        showPhoneticText: false,
        showTranslation: false,
      },
    ],
    ['libraryStore', { sortOrders: { albums: 'dateAdded' } }],
    ['searchStore', { recentQueries: ['ferry'] }],
    ['progressStore', { positionMs: 42_000 }],
    [
      'queueStore',
      {
        repeatMode: 'all',
        source: { kind: 'library', title: 'Songs' },
        queue: {
          currentIndex: 1,
          shuffledEntries: [{ trackId: DEVICE_TRACK_ID }, { trackId: STORE_TRACK_ID }],
        },
      },
    ],
  ])('restores %s', async (storeName, expectedState) => {
    const app = await launchOffline();

    expect(app[storeName].getState()).toMatchObject(expectedState);
  });

  test.each([
    ['purchasesStore', { products: [{ title: 'Room 504' }, { title: 'Call Me After Nine' }] }],
    ['carryOverStore', { deviceRegistered: true, products: [{ title: 'Call Me After Nine' }] }],
    ['artistsStore', { followedArtistIds: ['artist-1'], details: [{ name: 'Nagi Shirosawa' }] }],
    ['newsStore', { items: [{ title: 'Room 504' }], seenItemIds: ['news-1'] }],
  ])('restores the cache of %s', async (storeName, expectedState) => {
    const app = await launchOffline();

    expect(app[storeName].getState()).toMatchObject({
      ...expectedState,
      updatedAt: expect.any(Number),
    });
  });

  test('restores the menu', async () => {
    const { menuStore } = await launchOffline();

    expect(getVisibleKeys(menuStore.getState().tiles)).toEqual([
      'playlists',
      'purchases',
      'library',
      'carryOver',
      'settings',
    ]);
  });

  test('restores the playlists, one of them from chunks', async () => {
    expect(getPlaylists(await launchOffline())).toEqual({
      'Drive 🚗': [STORE_TRACK_ID, DEVICE_TRACK_ID, STORE_TRACK_ID],
      Chunked: ['product-2-1'],
    });
  });

  test('restores the play count', async () => {
    expect(getPlayCount(await launchOffline(), STORE_TRACK_ID)).toBe(1);
  });

  test('restores the lyric offset', async () => {
    const { lyricsStore } = await launchOffline();

    expect(selectOffsetMs(lyricsStore.getState())).toBe(300);
  });

  test('restores the pending transfer', async () => {
    const { transferStore } = await launchOffline();

    expect(selectTransfers(transferStore.getState())).toMatchObject([
      { trackId: 'product-2-1', quality: 'k320', state: { status: 'queued' } },
    ]);
  });

  test('names the owner of the downloads when there is no session', async () => {
    expect(getDownload(await launchOffline({ keystore: {} }))).toBeDefined();
  });
});

describe('a download', () => {
  test('plays', async () => {
    const app = await launchOffline();

    await pressPlay(app);

    expect(getAudibleMedia(app)).toBe('product-1-1.k320');
  });

  test('is listed from its own metadata, without the purchases cache', async () => {
    expect(getDownload(await launchOffline({ asyncStorage: {} })).product.title).toBe('Room 504');
  });

  test('has its cover', async () => {
    expect(getDownload(await launchOffline())).toMatchObject({
      artworkUri: 'file:///app/documents/downloads/member-1/product-1/cover.jpg',
      thumbnailUri: 'file:///app/documents/downloads/member-1/product-1/thumbnail.jpg',
    });
  });

  test('has its lyrics', async () => {
    const { lyricsStore } = await launchOffline();

    expect(lyricsStore.getState().timeline.lines).toMatchObject([
      {
        text: '朝の港',
        words: [{ startMs: 1_000, endMs: 3_000 }],
        phoneticText: 'asa no minato',
        translation: 'Morning harbour',
      },
    ]);
  });
});

describe('a device track', () => {
  test('plays by its stored id', async () => {
    const app = await launchOffline();

    await playTracks(app, [DEVICE_TRACK_ID]);

    expect(getAudibleMedia(app)).toBe(DEVICE_SONGS[0].uri);
  });

  test('has the lyrics file that the user added', async () => {
    const app = await launchOffline();

    await playTracks(app, [DEVICE_TRACK_ID]);

    expect(listLineTexts(app)).toEqual(['Added line']);
  });
});
