import type { ExternalFile } from './externalFile';

/** After `denied` the app may ask again; after `blocked` only the system settings grant access. */
export type MusicPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** A row of the operating system's music library. A missing tag is absent. */
export interface DeviceAudioItem {
  /** The MediaStore `_ID` or the `MPMediaItem` persistent id. */
  id: string;
  uri: string;
  /** Android only. */
  filePath?: string;
  title?: string;
  artistName?: string;
  albumTitle?: string;
  albumArtistName?: string;
  discNumber?: number;
  trackNumber?: number;
  durationMs: number;
  /** Milliseconds since the Unix epoch. */
  addedAt: number;
  /** It may fail to load: Android has a URI for every album, with or without artwork. */
  artworkUri?: string;
}

export interface DeviceLibrary {
  /** Android does not distinguish `undetermined`, `denied` and `blocked` until a request. */
  getPermission(): Promise<MusicPermission>;
  requestPermission(): Promise<MusicPermission>;
  openPermissionSettings(): Promise<void>;
  queryAudioItems(): Promise<DeviceAudioItem[]>;
  /** Returns the lyrics that the iOS library holds for the item. */
  readEmbeddedLyrics(item: Pick<DeviceAudioItem, 'id'>): Promise<string | undefined>;
  /** Returns the readable `.lrc` file beside the item's audio file, on Android. */
  findSiblingLyricsFile(
    item: Pick<DeviceAudioItem, 'id' | 'filePath'>,
  ): Promise<ExternalFile | undefined>;
}
