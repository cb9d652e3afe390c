import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { selectIsAdvancing } from '@/stores/playbackStore';
import { motion } from '@/theme/effects';

const CONVERGENCE_MS = motion.durationsMs.seek;
/** Covers a few late progress events; after that the value stops instead of drifting. */
const EXTRAPOLATION_MS = 800;

// Reduced motion would jump to the animation's target, which is ahead of the sound.
function animateLinearly(targetMs: number, duration: number) {
  return withTiming(targetMs, {
    duration,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

/**
 * The playback position in milliseconds, interpolated on the UI thread between progress events.
 * It never renders the calling component, and can briefly exceed the duration.
 */
export function usePlaybackPosition(): SharedValue<number> {
  const { playbackStore, progressStore, environmentStore } = useServices();
  const isForeground = useStore(environmentStore, (state) => state.isForeground);
  const interpolatedPositionMs = useSharedValue(progressStore.getState().positionMs);

  useEffect(() => {
    if (!isForeground) return;

    function updateAnimation() {
      const { positionMs } = progressStore.getState();
      const playback = playbackStore.getState();
      if (!selectIsAdvancing(playback)) {
        interpolatedPositionMs.set(animateLinearly(positionMs, CONVERGENCE_MS));
        return;
      }
      const convergedPositionMs = positionMs + CONVERGENCE_MS * playback.rate;
      interpolatedPositionMs.set(
        withSequence(
          ReduceMotion.Never,
          animateLinearly(convergedPositionMs, CONVERGENCE_MS),
          animateLinearly(convergedPositionMs + EXTRAPOLATION_MS * playback.rate, EXTRAPOLATION_MS),
        ),
      );
    }

    updateAnimation();
    const unsubscribeFromProgress = progressStore.subscribe(updateAnimation);
    const unsubscribeFromPlayback = playbackStore.subscribe(updateAnimation);
    return () => {
      unsubscribeFromProgress();
      unsubscribeFromPlayback();
    };
  }, [interpolatedPositionMs, isForeground, playbackStore, progressStore]);

  return interpolatedPositionMs;
}
