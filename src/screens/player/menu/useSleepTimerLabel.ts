import { useCallback, useSyncExternalStore } from 'react';

import { formatTotalDuration } from '@/core/format/formatDuration';
import type { SleepTimer } from '@/stores/playbackStore';

const REFRESH_INTERVAL_MS = 1_000;

function formatSleepTimerLabel(sleepTimer: SleepTimer | undefined): string {
  if (!sleepTimer) return 'Sleep timer';
  if (sleepTimer.kind === 'endOfTrack') return 'Sleep timer · End of track';
  return `Sleep timer · ${formatTotalDuration(Math.max(0, sleepTimer.endsAt - Date.now()))} left`;
}

/** Says what remains of `sleepTimer`. The caller renders only when the text changes. */
export function useSleepTimerLabel(sleepTimer: SleepTimer | undefined): string {
  const isCountingDown = sleepTimer?.kind === 'minutes';
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = isCountingDown ? setInterval(onTick, REFRESH_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isCountingDown],
  );
  return useSyncExternalStore(subscribeToClock, () => formatSleepTimerLabel(sleepTimer));
}
