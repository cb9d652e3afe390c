import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { Icon } from '@/components/ui/Icon';
import { sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

export const DRAG_DELAY_MS: number = motion.durationsMs.longPress;

/** The grid's `dragActivationDelay`. */
export const DragDelayContext = createContext<SharedValue<number> | undefined>(undefined);

/**
 * The grid has one gesture per tile, and reads its delay when a touch begins. The handle sets the
 * delay to 0 for its own touches, so that the rest of the tile still scrolls the screen.
 */
export function DragHandle({ testID }: { testID: string }) {
  const dragDelayMs = useContext(DragDelayContext);
  const touchGesture = Gesture.Tap()
    .onTouchesDown(() => dragDelayMs?.set(0))
    .onFinalize(() => dragDelayMs?.set(DRAG_DELAY_MS));

  return (
    <GestureDetector gesture={touchGesture}>
      <View testID={testID} collapsable={false} style={styles.handle}>
        <Icon icon={GripVertical} color="contentSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: getTouchTargetStyle({ width: sizes.iconRow, height: sizes.iconRow }),
});
