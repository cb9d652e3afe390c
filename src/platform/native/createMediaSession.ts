import { Command, MediaControl, type MediaControlEvent, PlaybackState } from 'expo-media-control';

import type { MediaSession, RemoteCommand } from '@/platform/mediaSession';

// Android lays out the notification's buttons in this order.
const CAPABILITIES = [
  Command.PREVIOUS_TRACK,
  Command.PLAY,
  Command.PAUSE,
  Command.NEXT_TRACK,
  Command.SEEK,
];

function convertToRemoteCommand({ command, data }: MediaControlEvent): RemoteCommand | undefined {
  switch (command) {
    case Command.PLAY:
      return { type: 'play' };
    // A car stereo can send STOP although CAPABILITIES omits it.
    case Command.STOP:
    case Command.PAUSE:
      return { type: 'pause' };
    case Command.NEXT_TRACK:
      return { type: 'next' };
    case Command.PREVIOUS_TRACK:
      return { type: 'previous' };
    case Command.SEEK:
      return { type: 'seek', positionMs: Math.round(data.position * 1000) };
    default:
      return undefined;
  }
}

export function createMediaSession(): MediaSession {
  let isEnabled = false;

  return {
    async enableControls() {
      // Each enableMediaControls call adds a native listener and binds the Android service again.
      if (isEnabled) return;
      isEnabled = true;
      try {
        await MediaControl.enableMediaControls({ capabilities: CAPABILITIES });
      } catch (error) {
        isEnabled = false;
        throw error;
      }
    },

    async disableControls() {
      isEnabled = false;
      await MediaControl.disableMediaControls();
    },

    setMetadata: ({ title, artistName, albumTitle, durationMs, artworkUri }) =>
      MediaControl.updateMetadata({
        title,
        artist: artistName,
        album: albumTitle,
        duration: durationMs / 1000,
        artwork: artworkUri === undefined ? undefined : { uri: artworkUri },
      }),

    // The lock screen advances the position at the given rate, even in the PAUSED state on iOS.
    setPlaybackState: ({ isPlaying, positionMs, rate }) =>
      MediaControl.updatePlaybackState(
        isPlaying ? PlaybackState.PLAYING : PlaybackState.PAUSED,
        positionMs / 1000,
        isPlaying ? rate : 0,
      ),

    subscribe: (listener) =>
      MediaControl.addListener((event) => {
        const remoteCommand = convertToRemoteCommand(event);
        if (remoteCommand) listener(remoteCommand);
      }),
  };
}
