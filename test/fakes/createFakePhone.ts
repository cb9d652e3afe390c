import type { DeviceAudioItem, MusicPermission } from '@/platform/deviceLibrary';
import type { ConnectionType } from '@/platform/networkMonitor';

import { createFakeDownloadSession } from './createFakeFileDownloader';
import { createFakeDisk } from './createFakeFileStorage';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeSecureStore } from './createFakeSecureStore';

export interface PhoneOptions {
  connectionType?: ConnectionType;
  audioItems?: DeviceAudioItem[];
  /** Defaults to `granted` when `audioItems` is given, and to `undetermined` otherwise. */
  musicPermission?: MusicPermission;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** The state that outlives the app's process. */
export function createFakePhone({
  connectionType,
  audioItems,
  musicPermission,
}: PhoneOptions = {}) {
  return {
    connectionType: connectionType ?? 'unmetered',
    audioItems: audioItems ?? [],
    musicPermission: musicPermission ?? (audioItems ? 'granted' : 'undetermined'),
    disk: createFakeDisk(),
    downloadSession: createFakeDownloadSession(),
    keyValueStorage: createFakeKeyValueStorage(),
    secureStore: createFakeSecureStore(),
  };
}
