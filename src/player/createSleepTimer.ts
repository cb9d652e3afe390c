import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { ServiceContext } from '@/services/serviceContext';
import type { SleepTimer } from '@/stores/playbackStore';

import type { QueuePlayer } from './createQueuePlayer';

/** A number of minutes, the end of the current track, or no timer. */
export type SleepTimerSetting = number | 'endOfTrack' | undefined;

function convertToSleepTimer(setting: SleepTimerSetting): SleepTimer | undefined {
  if (setting === undefined) return undefined;
  if (setting === 'endOfTrack') return { kind: 'endOfTrack' };
  return { kind: 'minutes', minutes: setting, endsAt: Date.now() + minutesToMilliseconds(setting) };
}

/** Pauses when a timer's minutes are over. The end of a track is handled with the `end` event. */
export function createSleepTimer(
  { playbackStore, progressStore }: ServiceContext,
  queuePlayer: QueuePlayer,
) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function expireDueTimer(): void {
    const { sleepTimer } = playbackStore.getState();
    if (sleepTimer?.kind !== 'minutes' || Date.now() < sleepTimer.endsAt) return;
    playbackStore.setState({ sleepTimer: undefined });
    queuePlayer.setPlaying(false);
  }

  // The timeout does not run with the screen off. Progress also changes just before a resume, which
  // discards a timer that expired during the pause.
  progressStore.subscribe(expireDueTimer);

  return {
    setSleepTimer(setting: SleepTimerSetting): void {
      const sleepTimer = convertToSleepTimer(setting);
      playbackStore.setState({ sleepTimer });
      clearTimeout(timeoutId);
      if (sleepTimer?.kind === 'minutes') {
        timeoutId = setTimeout(expireDueTimer, sleepTimer.endsAt - Date.now());
      }
    },
  };
}
