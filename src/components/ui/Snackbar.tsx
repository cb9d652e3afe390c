import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

import type { LabeledAction } from './LabeledAction';
import { MessageBar } from './MessageBar';

const ICONS_BY_KIND = { info: Info, success: Check, error: CircleAlert };
const ENTER_DISTANCE = 10;
const EXIT_ANIMATION = FadeOut.duration(motion.durationsMs.snackbar);

interface SnackbarProps {
  message: string;
  kind: keyof typeof ICONS_BY_KIND;
  action?: LabeledAction;
}

export function Snackbar({ message, kind, action }: SnackbarProps) {
  const enterProgress = useSharedValue(0);
  useEffect(() => {
    enterProgress.set(withTiming(1, { duration: motion.durationsMs.snackbar }));
  }, [enterProgress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: enterProgress.get(),
    transform: [{ translateY: (1 - enterProgress.get()) * ENTER_DISTANCE }],
  }));

  return (
    <Animated.View exiting={EXIT_ANIMATION} style={styles.snackbar}>
      <Animated.View style={enterStyle}>
        <MessageBar
          message={message}
          action={action}
          icon={ICONS_BY_KIND[kind]}
          containerColor="inverseContainer"
          contentColor="onInverse"
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center' },
});
