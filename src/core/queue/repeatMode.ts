export const REPEAT_MODES = ['off', 'all', 'one'] as const;

export type RepeatMode = (typeof REPEAT_MODES)[number];

export const NEXT_REPEAT_MODE: Record<RepeatMode, RepeatMode> = {
  off: 'all',
  all: 'one',
  one: 'off',
};
