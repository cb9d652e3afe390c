import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getProgressRatio } from './getProgressRatio';

// Less than the distance at which an enclosing pager starts to scroll.
const ACTIVATION_DISTANCE = 4;
const TAP_MAX_DISTANCE = 12;

interface SeekGestureOptions {
  trackWidth: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
  onDraggingChange?: (isDragging: boolean) => void;
}

/** Seeks on a tap, or once at the end of a drag. Both positions are undefined outside a drag. */
export function useSeekGesture({
  trackWidth,
  durationMs,
  onSeek,
  onDraggingChange,
}: SeekGestureOptions) {
  const animatedDragPositionMs = useSharedValue<number | undefined>(undefined);
  const [dragPositionMs, setDragPositionMs] = useState<number>();

  const getPositionMs = (x: number) => {
    'worklet';
    return Math.round(getProgressRatio(x, trackWidth) * durationMs);
  };

  const startDrag = () => onDraggingChange?.(true);

  const finishDrag = () => {
    onDraggingChange?.(false);
    animatedDragPositionMs.set(undefined);
    setDragPositionMs(undefined);
  };

  const panGesture = Gesture.Pan()
    .withTestId('seek-pan')
    .enabled(durationMs > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ x }) => {
      const positionMs = getPositionMs(x);
      animatedDragPositionMs.set(positionMs);
      scheduleOnRN(setDragPositionMs, positionMs);
    })
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onSeek, getPositionMs(x));
      scheduleOnRN(finishDrag);
    });

  const tapGesture = Gesture.Tap()
    .withTestId('seek-tap')
    .enabled(durationMs > 0)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x }) => scheduleOnRN(onSeek, getPositionMs(x)));

  return { gesture: Gesture.Race(panGesture, tapGesture), dragPositionMs, animatedDragPositionMs };
}
