import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { formatClockTime } from '@/core/format/formatDuration';
import { clampPosition } from '@/core/playback/clampPosition';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getProgressRatio } from './getProgressRatio';
import { ProgressTrack } from './ProgressTrack';
import { SeekBarTimes } from './SeekBarTimes';
import { useSeekGesture } from './useSeekGesture';

const TRACK_HEIGHT = 4;
const THUMB_SIZE = 12;
const DRAGGED_THUMB_SCALE = 1.5;
const ACCESSIBILITY_STEP_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  /** The bar is disabled while it is 0. */
  durationMs: number;
  /** Moves the thumb between updates of `positionMs`. */
  interpolatedPositionMs?: SharedValue<number>;
  onSeek: (positionMs: number) => void;
  onDraggingChange?: (isDragging: boolean) => void;
  /** Shown between the elapsed and the remaining time. */
  centerContent?: ReactNode;
}

export function SeekBar({
  positionMs,
  durationMs,
  interpolatedPositionMs,
  onSeek,
  onDraggingChange,
  centerContent,
}: SeekBarProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);

  function seekTo(targetMs: number) {
    // Otherwise the released thumb would jump back and then animate to `targetMs`.
    interpolatedPositionMs?.set(targetMs);
    onSeek(targetMs);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekTo(clampPosition(positionMs + direction * ACCESSIBILITY_STEP_MS, durationMs));
  }

  const { gesture, dragPositionMs, animatedDragPositionMs } = useSeekGesture({
    trackWidth,
    durationMs,
    onSeek: seekTo,
    onDraggingChange,
  });
  const progress = useDerivedValue(() =>
    getProgressRatio(
      animatedDragPositionMs.get() ?? interpolatedPositionMs?.get() ?? positionMs,
      durationMs,
    ),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * trackWidth },
      { scale: animatedDragPositionMs.get() === undefined ? 1 : DRAGGED_THUMB_SCALE },
    ],
  }));

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // `role="slider"` does not give the view iOS's adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Playback position"
          aria-valuetext={`${formatClockTime(positionMs)} of ${formatClockTime(durationMs)}`}
          aria-disabled={durationMs === 0}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          // Holding the responder keeps the touch from an enclosing pressable or pager.
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <ProgressTrack
            progress={progress}
            height={TRACK_HEIGHT}
            trackColor="playerOutline"
            fillColor="playerContentPrimary"
          />
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <SeekBarTimes positionMs={dragPositionMs ?? positionMs} durationMs={durationMs}>
        {centerContent}
      </SeekBarTimes>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.playerContentPrimary,
  },
}));
