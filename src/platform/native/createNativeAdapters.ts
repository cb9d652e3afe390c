import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { reloadAppAsync } from 'expo';
import { getAndroidId, nativeApplicationVersion } from 'expo-application';
import { getRandomBytesAsync } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, Linking, Platform } from 'react-native';

import type { PlatformAdapters } from '@/platform/platformAdapters';

import { androidBackgroundTimer } from './androidBackgroundTimer';
import { authBrowser } from './authBrowser';
import { chunkDecryptor } from './chunkDecryptor';
import { createFileDownloader } from './createFileDownloader';
import { createFileStorage } from './createFileStorage';
import { createMediaPlayer } from './createMediaPlayer';
import { createMediaSession } from './createMediaSession';
import { createNetworkMonitor } from './createNetworkMonitor';
import { deviceLibrary } from './deviceLibrary';
import { foregroundMonitor } from './foregroundMonitor';
import { getBaseUrls } from './getBaseUrls';
import { haptics } from './haptics';
import { openShareSheet } from './openShareSheet';
import { pickFile } from './pickFile';
import { platformComponents } from './platformComponents';
import { secureStore } from './secureStore';

export function createNativeAdapters(): PlatformAdapters {
  const documentStorage = createFileStorage(Paths.document);

  return {
    ...getBaseUrls(),
    appVersion: nativeApplicationVersion ?? '',
    systemDeviceId: Platform.OS === 'android' ? getAndroidId() : undefined,

    secureStore,
    keyValueStorage: AsyncStorage,
    documentStorage,
    cacheStorage: createFileStorage(Paths.cache),

    // XMLHttpRequest times out natively; the fetch adapter's timer stops in the background.
    httpAdapter: getAdapter('xhr'),
    fileDownloader: createFileDownloader(documentStorage),
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor,
    backgroundTimer: Platform.OS === 'android' ? androidBackgroundTimer : undefined,
    authBrowser,

    chunkDecryptor,
    getRandomBytes: getRandomBytesAsync,

    audioPlayer: createMediaPlayer('audio'),
    videoPlayer: createMediaPlayer('video'),
    mediaSession: createMediaSession(),
    deviceLibrary,

    haptics,
    components: platformComponents,
    openExternalUrl: (url) => Linking.openURL(url),
    openShareSheet,
    pickFile,
    setKeepScreenAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake(),
    announceToScreenReader: (message) => AccessibilityInfo.announceForAccessibility(message),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    restartApp: () => reloadAppAsync(),
  };
}
