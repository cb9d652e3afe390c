import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getTouchTargetStyle } from '@/components/ui/getTouchTargetStyle';
import { Icon } from '@/components/ui/Icon';
import { sizes } from '@/theme/dimensions';

import { HandleTouchContext } from './useDragActivation';

export function DragHandle({ testID }: { testID: string }) {
  const setIsHandleTouched = useContext(HandleTouchContext);
  const touchGesture = Gesture.Tap()
    .shouldCancelWhenOutside(false)
    .onTouchesDown(() => setIsHandleTouched?.(true))
    .onFinalize(() => setIsHandleTouched?.(false));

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
