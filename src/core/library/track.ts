export interface MediaFormat {
  quality: 'hiRes' | 'k320' | 'video';
  bitDepth?: number;
  sampleRateHz?: number;
}

interface CommonTrackFields {
  /** A store track has the server's id. A device track has `device:` before the system's id. */
  id: string;
  title: string;
  phoneticTitle?: string;
  artistName: string;
  albumTitle: string;
  discNumber: number;
  trackNumber: number;
  durationMs: number;
  /** A local file for a downloaded track, so that it shows offline. */
  artworkUri?: string;
  /** The artwork in list size. */
  thumbnailUri?: string;
  seedColor?: string;
  /** When the track came onto this phone, in milliseconds since the Unix epoch. */
  addedAt: number;
  /** `locked` is a download of a member who has signed out. */
  availability: 'playable' | 'locked' | 'notDownloaded';
}

export interface StoreTrack extends CommonTrackFields {
  source: 'store';
  productId: string;
  artistId: string;
  storeUrl: string;
  /** Of the downloaded file, or the best on offer while there is none. */
  format: MediaFormat;
}

export interface DeviceTrack extends CommonTrackFields {
  source: 'device';
  /** The id in the operating system's music library. */
  systemId: string;
  uri: string;
  filePath?: string;
  albumArtistName?: string;
}

/** A song or video clip as the library, the playlists and the player see it. */
export type Track = StoreTrack | DeviceTrack;
