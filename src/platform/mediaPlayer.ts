import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Subscribe } from '@/core/async/createEventEmitter';

/** Events do not name their source: until `load`, they can still describe the previous one. */
export type MediaPlayerEvent =
  | { type: 'load'; durationMs: number }
  | { type: 'progress'; positionMs: number }
  | { type: 'seek'; positionMs: number }
  | { type: 'buffer'; isBuffering: boolean }
  | { type: 'playbackState'; isPlaying: boolean; isSeeking: boolean }
  | { type: 'audioFocus'; hasAudioFocus: boolean }
  | { type: 'outputDisconnect' }
  | { type: 'end' }
  | { type: 'error'; message: string };

/** Plays one source at a time. The commands, except `setRate`, also work with the screen off. */
export interface MediaPlayer {
  /** Must be mounted while the player is in use; it shows the picture of a video. */
  View: ComponentType<{ style?: StyleProp<ViewStyle> }>;
  /** Setting the URI of the current source is ignored and emits no `load`. */
  setSource(uri: string): void;
  clearSource(): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Changes the speed and keeps the pitch. */
  setRate(rate: number): void;
  subscribe: Subscribe<MediaPlayerEvent>;
}
