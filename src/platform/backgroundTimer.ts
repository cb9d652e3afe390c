/** A timer that runs while JavaScript timers are stopped. */
export interface BackgroundTimer {
  /** Keeps the CPU awake for `durationMs`, and long enough afterwards for one request. */
  waitFor(durationMs: number): Promise<void>;
}
