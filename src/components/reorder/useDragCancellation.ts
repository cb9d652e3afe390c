import { useCallback, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * A drag holds row indexes, which a change of `entries` invalidates. The library cancels a drag
 * only when it remounts, so use `cancellationCount` in the list's key.
 */
export function useDragCancellation(entries: readonly unknown[]) {
  const [isDragging, setIsDragging] = useState(false);
  const [previousEntries, setPreviousEntries] = useState(entries);
  const [cancellationCount, setCancellationCount] = useState(0);

  if (entries !== previousEntries) {
    setPreviousEntries(entries);
    setIsDragging(false);
    if (isDragging) setCancellationCount(cancellationCount + 1);
  }

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  return { cancellationCount, dragHandlers: { onDragStart, onDragEnd } };
}
