/**
 * Runs `task` one call at a time. All calls made during a run share one further run, so each
 * caller awaits a run that started no earlier than its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  let nextRun: Promise<void> | undefined;

  function startRun(): Promise<void> {
    nextRun = undefined;
    // The task starts in a microtask, so that a call made by the task itself finds `currentRun`.
    currentRun = Promise.resolve()
      .then(task)
      .finally(() => {
        currentRun = undefined;
      });
    return currentRun;
  }

  return () => {
    nextRun ??= currentRun?.then(startRun, startRun);
    return nextRun ?? startRun();
  };
}
