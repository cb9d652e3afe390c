import { requireNativeModule } from 'expo';

import type { DeviceAudioItem } from '@/platform/deviceLibrary';

/** Implemented in modules/device-media. */
interface DeviceMediaModule {
  queryAudioItems(): Promise<DeviceAudioItem[]>;
  /** iOS only. */
  readEmbeddedLyrics(persistentId: string): Promise<string | null>;
  /** iOS only. */
  excludeFromBackup(directoryUri: string): Promise<void>;
  /** Android only. */
  waitWithWakeLock(durationMs: number): Promise<void>;
}

export const deviceMediaModule = requireNativeModule<DeviceMediaModule>('DeviceMedia');
