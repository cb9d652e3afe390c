import { clamp } from 'react-native-reanimated';

/** Returns `value / total` limited to 0–1, and 0 while `total` is unknown. */
export function getProgressRatio(value: number, total: number): number {
  'worklet';
  return total > 0 ? clamp(value / total, 0, 1) : 0;
}
