export interface TaskTracker {
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Resolves when every task that is running now has succeeded or failed. */
  waitForTasks(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    trackTask(task) {
      runningTasks.add(task);
      return task.finally(() => runningTasks.delete(task));
    },
    async waitForTasks() {
      await Promise.allSettled(runningTasks);
    },
  };
}
