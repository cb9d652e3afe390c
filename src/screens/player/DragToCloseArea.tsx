import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { motion } from '@/theme/effects';

// The pager takes the touch after about 10 pt on iOS and 16 dp on Android.
const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 120;
const FLING_DISTANCE = 48;
const FLING_VELOCITY = 900;
// An overshoot would uncover the screen below the player's bottom edge.
const RETURN_SPRING = { ...motion.springs.player, overshootClamping: true };

/** How far the player is dragged down. */
export const DragOffsetContext = createContext<SharedValue<number> | undefined>(undefined);

function shouldClosePlayer(distance: number, velocity: number): boolean {
  'worklet';
  return distance >= CLOSE_DISTANCE || (distance >= FLING_DISTANCE && velocity > FLING_VELOCITY);
}

/** A view from which the player can be dragged down. It must not contain a vertical list. */
export function DragToCloseArea(viewProps: ViewProps) {
  const dragOffset = use(DragOffsetContext);
  const setPlayerView = useSetPlayerView();
  if (!dragOffset) throw new Error('DragToCloseArea was rendered outside DragOffsetContext');

  const dragGesture = Gesture.Pan()
    .withTestId('player-drag')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && shouldClosePlayer(translationY, velocityY)) {
        scheduleOnRN(setPlayerView, 'closed');
      } else {
        dragOffset.set(withSpring(0, RETURN_SPRING));
      }
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View {...viewProps} />
    </GestureDetector>
  );
}
