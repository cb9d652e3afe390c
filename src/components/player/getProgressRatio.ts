import { clamp } from 'react-native-reanimated';

/** About one step per physical pixel. Reanimated commits nothing while a value is unchanged. */
const STEP_COUNT = 1_000;

/** Returns `value / total` rounded to a step between 0 and 1, and 0 while `total` is unknown. */
export function getProgressRatio(value: number, total: number): number {
  'worklet';
  return total > 0 ? Math.round(clamp(value / total, 0, 1) * STEP_COUNT) / STEP_COUNT : 0;
}
