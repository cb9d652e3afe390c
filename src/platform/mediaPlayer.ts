import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Subscribe } from '@/core/async/createEventEmitter';

/**
 * Events do not name their source: until `load`, they can still describe the previous one. Likewise,
 * a `progress` event that arrives just after a seek can hold the position before it.
 */
export type MediaPlayerEvent =
  /** Can repeat with a corrected duration. */
  | { type: 'load'; durationMs: number }
  | { type: 'progress'; positionMs: number }
  | { type: 'buffer'; isBuffering: boolean }
  | { type: 'end' }
  | { type: 'error'; cause: unknown }
  /** Android: a call or another app took the audio output, or a call returned it. */
  | { type: 'audioFocus'; hasAudioFocus: boolean }
  /** Android: headphones were unplugged. The player continues on the speaker until it is paused. */
  | { type: 'outputDisconnect' }
  /** iOS: the player stopped for a call or unplugged headphones, but also for a seek or at `end`. */
  | { type: 'pause' }
  /** The audio view was unmounted, and its source is gone. */
  | { type: 'release' };

/** Plays one source at a time. For audio, all commands but `setRate` work with the screen off. */
export interface MediaPlayer {
  /** Shows the picture of a video. Audio commands are lost while it is not mounted. */
  View: ComponentType<{ style?: StyleProp<ViewStyle> }>;
  /**
   * The new source plays at once unless `pause` was called last. Setting the URI of the current
   * source can be ignored, also after `error`: call `clearSource` first.
   */
  setSource(uri: string): void;
  clearSource(): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Changes the speed and keeps the pitch. */
  setRate(rate: number): void;
  subscribe: Subscribe<MediaPlayerEvent>;
}
