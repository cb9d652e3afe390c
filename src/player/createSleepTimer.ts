import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { ServiceContext } from '@/services/serviceContext';
import type { SleepTimer } from '@/stores/playbackStore';

import type { TrackPlayer } from './createTrackPlayer';
import type { TransportCommands } from './handleInterruptions';

/** A number of minutes, the end of the current track, or no timer. */
type SleepTimerSetting = number | 'endOfTrack' | undefined;

function convertToSleepTimer(setting: SleepTimerSetting): SleepTimer | undefined {
  if (setting === undefined) return undefined;
  if (setting === 'endOfTrack') return { kind: 'endOfTrack' };
  return { kind: 'minutes', minutes: setting, endsAt: Date.now() + minutesToMilliseconds(setting) };
}

function hasExpired(sleepTimer: SleepTimer | undefined): boolean {
  return sleepTimer?.kind === 'minutes' && Date.now() >= sleepTimer.endsAt;
}

/** Pauses when a timer's minutes are over. The end of a track is handled with the `end` event. */
export function createSleepTimer(
  { playbackStore }: ServiceContext,
  trackPlayer: TrackPlayer,
  commands: TransportCommands,
) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function setSleepTimer(setting: SleepTimerSetting): void {
    const sleepTimer = convertToSleepTimer(setting);
    playbackStore.setState({ sleepTimer });
    clearTimeout(timeoutId);
    if (sleepTimer?.kind === 'minutes') {
      timeoutId = setTimeout(pauseIfExpired, sleepTimer.endsAt - Date.now());
    }
  }

  function pauseIfExpired(): void {
    if (!hasExpired(playbackStore.getState().sleepTimer)) return;
    setSleepTimer(undefined);
    commands.pause();
  }

  /** For a resume that the user did not request. During a call, no timeout or progress event runs. */
  function playUnlessExpired(): void {
    if (hasExpired(playbackStore.getState().sleepTimer)) pauseIfExpired();
    else commands.play();
  }

  // With the screen off, the timeout does not run.
  trackPlayer.subscribe((event) => {
    if (event.type === 'progress') pauseIfExpired();
  });
  // A timer that expired during a pause must not stop the playback that the user starts next.
  playbackStore.subscribe(({ isPlaying, sleepTimer }, previousState) => {
    if (isPlaying && !previousState.isPlaying && hasExpired(sleepTimer)) setSleepTimer(undefined);
  });

  return { setSleepTimer, playUnlessExpired };
}
