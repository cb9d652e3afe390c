import type { Subscribe } from '@/core/async/createEventEmitter';

export interface MediaSessionMetadata {
  title: string;
  artistName: string;
  albumTitle: string;
  durationMs: number;
  artworkUri?: string;
}

export interface MediaSessionPlaybackState {
  isPlaying: boolean;
  positionMs: number;
  rate: number;
}

export type RemoteCommand =
  { type: 'play' | 'pause' | 'next' | 'previous' } | { type: 'seek'; positionMs: number };

/** The lock screen, the notification, and headset and Bluetooth buttons. */
export interface MediaSession {
  /** Activates the iOS audio session and starts the Android service. Call it in the foreground. */
  enableControls(): Promise<void>;
  disableControls(): Promise<void>;
  setMetadata(metadata: MediaSessionMetadata): Promise<void>;
  setPlaybackState(playbackState: MediaSessionPlaybackState): Promise<void>;
  subscribe: Subscribe<RemoteCommand>;
}
