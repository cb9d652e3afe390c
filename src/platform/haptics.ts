/** `light`: skip, toggle, index letter. `medium`: drag, drop, refusal. `success`: completion. */
export type HapticEffect = 'light' | 'medium' | 'success';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
