import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { MediaSession, RemoteCommand } from '@/platform/mediaSession';

export const remoteCommands = createEventEmitter<RemoteCommand>();

const ACTION_HANDLERS: [MediaSessionAction, MediaSessionActionHandler][] = [
  ['play', () => remoteCommands.emit({ type: 'play' })],
  ['pause', () => remoteCommands.emit({ type: 'pause' })],
  ['nexttrack', () => remoteCommands.emit({ type: 'next' })],
  ['previoustrack', () => remoteCommands.emit({ type: 'previous' })],
  [
    'seekto',
    ({ seekTime = 0 }) => remoteCommands.emit({ type: 'seek', positionMs: seekTime * 1000 }),
  ],
];

export function createMediaSession(): MediaSession {
  const { mediaSession } = navigator;
  let trackDurationMs = 0;

  return {
    async enableControls() {
      ACTION_HANDLERS.forEach(([action, handler]) =>
        mediaSession.setActionHandler(action, handler),
      );
    },
    async disableControls() {
      ACTION_HANDLERS.forEach(([action]) => mediaSession.setActionHandler(action, null));
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
    },
    async setMetadata({ title, artistName, albumTitle, durationMs, artworkUri }) {
      trackDurationMs = durationMs;
      mediaSession.metadata = new MediaMetadata({
        title,
        artist: artistName,
        album: albumTitle,
        artwork: artworkUri ? [{ src: artworkUri }] : [],
      });
    },
    async setPlaybackState({ isPlaying, positionMs, rate }) {
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
      mediaSession.setPositionState({
        duration: trackDurationMs / 1000,
        // setPositionState throws when position exceeds duration.
        position: Math.min(positionMs, trackDurationMs) / 1000,
        playbackRate: rate,
      });
    },
    subscribe: remoteCommands.subscribe,
  };
}
