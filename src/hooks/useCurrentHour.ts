import { useFocusEffect } from '@react-navigation/native';
import { startOfHour } from 'date-fns/startOfHour';
import { useCallback, useState } from 'react';

import { useServices } from './useServices';

function getHourStartTime(): number {
  return startOfHour(Date.now()).getTime();
}

/**
 * Returns the time at which the current hour began. The clock is read again when the screen gains
 * focus and when the app returns to the foreground.
 */
export function useCurrentHour(): number {
  const { environmentStore } = useServices();
  const [hourStartTime, setHourStartTime] = useState(getHourStartTime);

  useFocusEffect(
    useCallback(() => {
      const readClock = () => setHourStartTime(getHourStartTime());
      readClock();
      return environmentStore.subscribe(readClock);
    }, [environmentStore]),
  );
  return hourStartTime;
}
