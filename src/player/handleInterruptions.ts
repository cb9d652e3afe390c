import type { StoreApi } from 'zustand/vanilla';

import type { TrackPlayer } from './createTrackPlayer';

export interface TransportCommands {
  play(): void;
  pause(): void;
}

/**
 * Pauses for calls and unplugged headphones, and resumes when Android reports the call's end.
 * A pause during the call changes nothing in `store`, so `commands.pause` must call `cancelResume`.
 */
export function handleInterruptions(
  trackPlayer: TrackPlayer,
  store: Pick<StoreApi<{ status: string; isPlaying: boolean }>, 'getState' | 'subscribe'>,
  commands: TransportCommands,
) {
  let resumesOnFocusGain = false;

  function cancelResume(): void {
    resumesOnFocusGain = false;
  }

  function handleFocusChange(hasAudioFocus: boolean): void {
    if (hasAudioFocus) {
      if (resumesOnFocusGain) commands.play();
    } else if (store.getState().isPlaying) {
      commands.pause();
      resumesOnFocusGain = true;
    }
  }

  store.subscribe(({ status, isPlaying }) => {
    if (isPlaying || status === 'idle') cancelResume();
  });
  trackPlayer.subscribe((event) => {
    if (event.type === 'audioFocus') handleFocusChange(event.hasAudioFocus);
    if (event.type === 'outputDisconnect' || event.type === 'pause') commands.pause();
  });

  return { cancelResume };
}
