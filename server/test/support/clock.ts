import { onTestFinished, vi } from 'vitest';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Moves `Date` forward and freezes it until the test ends. Timers keep running in real time. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function freezeClock(): void {
  advanceClock(0);
}
