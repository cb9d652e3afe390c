import { getRandomBytesAsync } from 'expo-crypto';

import { chunkDecryptor } from '@/platform/native/chunkDecryptor';
import { createMediaPlayer } from '@/platform/native/createMediaPlayer';
import type { PlatformAdapters } from '@/platform/platformAdapters';

import packageJson from '../../package.json';
import type { Ports } from '../scripts/settings';
import { authBrowser } from './authBrowser';
import { createCachedImage } from './createCachedImage';
import { createDeviceLibrary } from './createDeviceLibrary';
import { createFileDownloader, type DownloadTask } from './createFileDownloader';
import { createFileStorage, type StoredFile } from './createFileStorage';
import { createForegroundMonitor } from './createForegroundMonitor';
import { createMediaSession } from './createMediaSession';
import { deviceEffectAdapters } from './deviceEffects';
import { Gradient } from './Gradient';
import { httpAdapter } from './httpAdapter';
import { keyValueStorage } from './keyValueStorage';
import { networkMonitor } from './networkMonitor';
import { openPersistentMap } from './openPersistentMap';
import { openShareSheet } from './openShareSheet';
import { pickFile } from './pickFile';
import { RefreshControl } from './RefreshControl';
import { secureStore } from './secureStore';
import { switchStore } from './switchStore';

export async function createPreviewAdapters(): Promise<PlatformAdapters> {
  const [ports, documentFiles, cacheFiles, downloadTasks] = await Promise.all([
    fetchPorts(),
    openPersistentMap<StoredFile>('documents'),
    openPersistentMap<StoredFile>('cache'),
    openPersistentMap<DownloadTask>('download-tasks'),
  ]);
  const storeUrl = `http://${location.hostname}:${ports.store}`;
  const documentStorage = createFileStorage(documentFiles, switchStore);

  return {
    serverUrl: `http://${location.hostname}:${ports.server}`,
    storeUrl,
    appVersion: packageJson.version,
    systemDeviceId: undefined,

    // The phone's own adapters, which also run in a browser.
    chunkDecryptor,
    getRandomBytes: getRandomBytesAsync,
    audioPlayer: createMediaPlayer('audio'),
    videoPlayer: createMediaPlayer('video'),

    secureStore,
    keyValueStorage,
    documentStorage,
    cacheStorage: createFileStorage(cacheFiles, switchStore),
    httpAdapter,
    fileDownloader: createFileDownloader({ tasks: downloadTasks, documentStorage, switchStore }),
    networkMonitor,
    foregroundMonitor: createForegroundMonitor(),
    authBrowser,
    mediaSession: createMediaSession(),
    deviceLibrary: createDeviceLibrary(storeUrl),
    components: { Gradient, CachedImage: createCachedImage(storeUrl), RefreshControl },
    async openExternalUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openShareSheet,
    pickFile,
    ...deviceEffectAdapters,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    restartApp: async () => location.reload(),
  };
}

/** Read at run time, so that one static build serves a test stack on any ports. */
async function fetchPorts(): Promise<Ports> {
  const response = await fetch('/ports.json');
  return response.json();
}
