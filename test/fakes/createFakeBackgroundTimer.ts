import { flushPromises } from '../flushPromises';

const CLOCK_STEP_MS = 500;

export function createFakeBackgroundTimer() {
  const pendingWaits = new Set<{ endsAt: number; resolve: () => void }>();

  return {
    pendingWaits,

    waitFor: (durationMs: number) =>
      new Promise<void>((resolve) =>
        pendingWaits.add({ endsAt: Date.now() + durationMs, resolve }),
      ),

    /** Advances the clock and runs no JavaScript timer, as Android does in the background. */
    async advanceTime(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
        jest.setSystemTime(Date.now() + CLOCK_STEP_MS);
        for (const wait of pendingWaits) {
          if (wait.endsAt > Date.now()) continue;
          pendingWaits.delete(wait);
          wait.resolve();
        }
        await flushPromises();
      }
    },
  };
}
