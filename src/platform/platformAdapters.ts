import type { AxiosAdapter } from 'axios';

import type { AuthBrowser } from './authBrowser';
import type { BackgroundTimer } from './backgroundTimer';
import type { ChunkDecryptor } from './chunkDecryptor';
import type { DeviceLibrary } from './deviceLibrary';
import type { ExternalFile } from './externalFile';
import type { FileDownloader } from './fileDownloader';
import type { FileStorage } from './fileStorage';
import type { ForegroundMonitor } from './foregroundMonitor';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaPlayer } from './mediaPlayer';
import type { MediaSession } from './mediaSession';
import type { NetworkMonitor } from './networkMonitor';
import type { PlatformComponents } from './platformComponents';
import type { SecureStore } from './secureStore';

/** Everything that differs between a phone, the preview and a test. An entry point provides it. */
export interface PlatformAdapters {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Without a trailing slash. */
  storeUrl: string;
  appVersion: string;
  /** An identifier of the phone that survives a reinstall. Android has one; iOS does not. */
  systemDeviceId: string | undefined;

  secureStore: SecureStore;
  keyValueStorage: KeyValueStorage;
  /** Kept until the app is uninstalled. */
  documentStorage: FileStorage;
  /** The operating system may empty it, and other libraries keep their own files in it. */
  cacheStorage: FileStorage;

  httpAdapter: AxiosAdapter;
  fileDownloader: FileDownloader;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  /** Only Android needs one: it stops JavaScript timers while the app runs in the background. */
  backgroundTimer?: BackgroundTimer;
  authBrowser: AuthBrowser;

  chunkDecryptor: ChunkDecryptor;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Promise<Uint8Array>;

  audioPlayer: MediaPlayer;
  videoPlayer: MediaPlayer;
  mediaSession: MediaSession;
  deviceLibrary: DeviceLibrary;

  haptics: Haptics;
  components: PlatformComponents;
  /** Opens the user's browser; the app goes to the background. */
  openExternalUrl(url: string): Promise<void>;
  openShareSheet(content: { text: string; url?: string }): Promise<void>;
  /** Resolves with undefined when the user cancels. */
  pickFile(): Promise<ExternalFile | undefined>;
  setKeepScreenAwake(isEnabled: boolean): Promise<void>;
  announceToScreenReader(message: string): void;
  /** Sets the color scheme of what the system draws: the keyboard, dialogs and system bars. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Runs the entry point again in a new JavaScript runtime. */
  restartApp(): Promise<void>;
}
