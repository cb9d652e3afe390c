import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import Animated, {
  FadeOut,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { sizes } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

import type { LabeledAction } from './LabeledAction';
import { MessageBar } from './MessageBar';
import { useEnterProgress } from './useEnterProgress';

const ICONS_BY_KIND = { info: Info, success: Check, error: CircleAlert };
const DEFAULT_MOTION = { durationMs: motion.durationsMs.snackbar, enterDistance: 10 };
const REDUCED_MOTION = { durationMs: motion.durationsMs.reducedMotionFade, enterDistance: 0 };

interface SnackbarProps {
  message: string;
  kind: keyof typeof ICONS_BY_KIND;
  action?: LabeledAction;
}

export function Snackbar({ message, kind, action }: SnackbarProps) {
  const { durationMs, enterDistance } = useReducedMotion() ? REDUCED_MOTION : DEFAULT_MOTION;
  const enterProgress = useEnterProgress(durationMs);
  const exitAnimation = FadeOut.duration(durationMs).reduceMotion(ReduceMotion.Never);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: enterProgress.get(),
    transform: [{ translateY: (1 - enterProgress.get()) * enterDistance }],
  }));

  return (
    <Animated.View exiting={exitAnimation} style={styles.snackbar}>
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
