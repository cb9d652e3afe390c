import { randomBytes } from 'node:crypto';

import { createFakeAuthBrowser } from './createFakeAuthBrowser';
import { createFakeBackgroundTimer } from './createFakeBackgroundTimer';
import { createFakeDeviceLibrary } from './createFakeDeviceLibrary';
import { createFakeForegroundMonitor, createFakeNetworkMonitor } from './createFakeEnvironment';
import { createFakeFileDownloader } from './createFakeFileDownloader';
import { createFakeFileStorage } from './createFakeFileStorage';
import { createFakeMediaPlayer } from './createFakeMediaPlayer';
import { createFakeMediaSession } from './createFakeMediaSession';
import type { FakePhone } from './createFakePhone';
import { createFakeHttpAdapter, SERVER_URL, type FakeServer } from './createFakeServer';
import { paddingChunkDecryptor } from './nodeChunkDecryptor';

/** The adapters of one launch of the app on `phone`. */
export function createFakePlatform(server: FakeServer, phone: FakePhone) {
  return {
    serverUrl: SERVER_URL,
    storeUrl: 'https://store.test',
    appVersion: '1.2.3',
    systemDeviceId: undefined,
    secureStore: phone.secureStore,
    keyValueStorage: phone.keyValueStorage,
    documentStorage: createFakeFileStorage(phone.disk, 'documents'),
    cacheStorage: createFakeFileStorage(phone.disk, 'cache'),
    httpAdapter: createFakeHttpAdapter(server, phone),
    fileDownloader: createFakeFileDownloader(server, phone),
    networkMonitor: createFakeNetworkMonitor(phone),
    foregroundMonitor: createFakeForegroundMonitor(),
    backgroundTimer: createFakeBackgroundTimer(),
    authBrowser: createFakeAuthBrowser(),
    chunkDecryptor: { ...paddingChunkDecryptor },
    getRandomBytes: async (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    audioPlayer: createFakeMediaPlayer(),
    videoPlayer: createFakeMediaPlayer(),
    mediaSession: createFakeMediaSession(),
    deviceLibrary: createFakeDeviceLibrary(phone),
    haptics: { trigger: jest.fn() },
    // The test renderer treats a string as a host component that keeps its props.
    components: {
      Gradient: 'Gradient',
      CachedImage: 'CachedImage',
      RefreshControl: 'RefreshControl',
    },
    openExternalUrl: jest.fn(async () => {}),
    openShareSheet: jest.fn(async () => {}),
    pickFile: jest.fn().mockResolvedValue(undefined),
    setKeepScreenAwake: jest.fn(async () => {}),
    announceToScreenReader: jest.fn(),
    setAppearance: jest.fn(),
    restartApp: jest.fn(async () => {}),
  };
}
