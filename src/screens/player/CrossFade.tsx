import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

const FADE_IN = FadeIn.duration(motion.durationsMs.coverCrossFade).reduceMotion(ReduceMotion.Never);
/** Leaves time for the new layer to mount before its fade starts. */
const LAYER_REMOVAL_DELAY_MS = 3 * motion.durationsMs.coverCrossFade;

interface CrossFadeProps<Value> {
  value: Value;
  /** Returns opaque content that fills its parent. */
  renderValue: (value: Value) => ReactNode;
}

/** Fills its parent, and fades each new `value` in above the previous one. */
export function CrossFade<Value>({ value, renderValue }: CrossFadeProps<Value>) {
  const [layers, setLayers] = useState([{ id: 0, value }]);
  const topLayer = layers.at(-1);
  if (topLayer && topLayer.value !== value) setLayers([topLayer, { id: topLayer.id + 1, value }]);

  // Android applies a parent's opacity to each child, so a covered layer would show through.
  useEffect(() => {
    if (layers.length === 1) return;
    const timeoutId = setTimeout(() => setLayers(layers.slice(-1)), LAYER_REMOVAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [layers]);

  return layers.map((layer) => (
    <Animated.View
      key={layer.id}
      entering={layer.id === 0 ? undefined : FADE_IN}
      style={StyleSheet.absoluteFill}
    >
      {renderValue(layer.value)}
    </Animated.View>
  ));
}
