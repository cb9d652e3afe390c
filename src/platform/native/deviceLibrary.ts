import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import {
  check,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';

import type { DeviceLibrary, MusicPermission } from '@/platform/deviceLibrary';

import { deviceMediaModule } from './deviceMediaModule';

const READ_MEDIA_AUDIO_API_LEVEL = 33;
const FILE_EXTENSION_PATTERN = /(\.[^./]+)?$/;

const PERMISSION_AFTER_REQUEST: Record<PermissionStatus, MusicPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// From `check`, the status "denied" only means that the permission can be requested.
const PERMISSION_AFTER_CHECK = { ...PERMISSION_AFTER_REQUEST, denied: 'undetermined' } as const;

function getPermissionName(): Permission {
  if (Platform.OS !== 'android') return PERMISSIONS.IOS.MEDIA_LIBRARY;
  return Platform.Version >= READ_MEDIA_AUDIO_API_LEVEL
    ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
    : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE;
}

function convertToFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export const deviceLibrary: DeviceLibrary = {
  getPermission: async () => PERMISSION_AFTER_CHECK[await check(getPermissionName())],
  requestPermission: async () => PERMISSION_AFTER_REQUEST[await request(getPermissionName())],
  openPermissionSettings: () => Linking.openSettings(),
  queryAudioItems: () => deviceMediaModule.queryAudioItems(),

  async readEmbeddedLyrics({ id }) {
    if (Platform.OS !== 'ios') return undefined;
    return (await deviceMediaModule.readEmbeddedLyrics(id)) || undefined;
  },

  async findSiblingLyricsFile({ filePath }) {
    if (filePath === undefined) return undefined;
    const file = new File(convertToFileUri(filePath.replace(FILE_EXTENSION_PATTERN, '.lrc')));
    // `exists` is also false for a file that scoped storage does not let the app read.
    if (!file.exists) return undefined;
    return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
