import type { StoreApi } from 'zustand/vanilla';

import type { TrackPlayer } from './createTrackPlayer';

/** Pauses for calls and unplugged headphones, and resumes when Android reports the call's end. */
export function handleInterruptions(
  trackPlayer: TrackPlayer,
  store: Pick<StoreApi<{ isPlaying: boolean }>, 'getState' | 'subscribe'>,
  setPlaying: (isPlaying: boolean) => void,
): void {
  let resumesOnFocusGain = false;

  function handleFocusChange(hasAudioFocus: boolean): void {
    if (hasAudioFocus) {
      if (resumesOnFocusGain) setPlaying(true);
    } else if (store.getState().isPlaying) {
      setPlaying(false);
      resumesOnFocusGain = true;
    }
  }

  store.subscribe(({ isPlaying }) => {
    if (isPlaying) resumesOnFocusGain = false;
  });
  trackPlayer.subscribe((event) => {
    if (event.type === 'audioFocus') handleFocusChange(event.hasAudioFocus);
    if (event.type === 'outputDisconnect' || event.type === 'pause') {
      resumesOnFocusGain = false;
      setPlaying(false);
    }
  });
}
