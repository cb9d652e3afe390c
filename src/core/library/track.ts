export interface MediaFormat {
  quality: 'hiRes' | 'k320' | 'video';
  bitDepth?: number;
  sampleRateHz?: number;
}

export interface ThemeSong {
  category: 'tv' | 'ad' | 'film' | 'anime';
  /** The title of the show. */
  title: string;
}

interface CommonTrackFields {
  /** A store track has the server's id. A device track has the system's id after a prefix. */
  id: string;
  title: string;
  phoneticTitle?: string;
  artistName: string;
  phoneticArtistName?: string;
  albumTitle: string;
  albumArtistName?: string;
  discNumber: number;
  /** 0 when the tag is missing. */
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
  /** The product's artist, whose name is `albumArtistName`. */
  artistId: string;
  storeUrl: string;
  themeSong?: ThemeSong;
  /** Of the downloaded file, or the best on offer while there is none. */
  format: MediaFormat;
}

export interface DeviceTrack extends CommonTrackFields {
  source: 'device';
  /** The id in the operating system's music library. */
  systemId: string;
  uri: string;
  filePath?: string;
}

/** A song or video clip as the library, the playlists and the player see it. */
export type Track = StoreTrack | DeviceTrack;

export function isVideoClip(track: Track): boolean {
  return track.source === 'store' && track.format.quality === 'video';
}

/** True for a device track and for a download, even a locked one. */
export function hasLocalFile(track: Track): boolean {
  return track.availability !== 'notDownloaded';
}

export function isPlayable(track: Track): boolean {
  return track.availability === 'playable';
}

export function getPlayableTrackIds(tracks: readonly Track[]): string[] {
  return tracks.filter(isPlayable).map((track) => track.id);
}
