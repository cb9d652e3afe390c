import { coalesceCalls } from '@/core/async/coalesceCalls';
import { getPartialFilePath } from '@/core/downloads/downloadPaths';
import type { TransferTask } from '@/core/downloads/transfer';
import type { ExistingDownloadTask } from '@/platform/fileDownloader';
import type { ServiceContext } from '@/services/serviceContext';
import { selectTransfersByTaskId } from '@/stores/transferStore';

type TaskState = ExistingDownloadTask['state'] | 'lost';

export type TaskRegistry = ReturnType<typeof createTaskRegistry>;

/** Tracks the operating system's tasks, and makes them follow the transfer store. */
export function createTaskRegistry({ platform, transferStore }: ServiceContext) {
  const { fileDownloader, documentStorage } = platform;
  const { setProgress } = transferStore.getState();
  const taskStates = new Map<string, TaskState>();
  const unacknowledgedTaskIds = new Set<string>();

  async function discardTask(taskId: string): Promise<void> {
    taskStates.delete(taskId);
    await fileDownloader.cancelTask(taskId);
    setProgress(taskId, undefined);
    await documentStorage.deletePath(getPartialFilePath(taskId));
  }

  async function synchronizeTask([taskId, taskState]: [string, TaskState]): Promise<void> {
    const status = selectTransfersByTaskId(transferStore.getState()).get(taskId)?.state.status;
    if (status === undefined) {
      await discardTask(taskId);
    } else if ((status === 'paused' || status === 'failed') && taskState === 'running') {
      taskStates.set(taskId, 'paused');
      await fileDownloader.pauseTask(taskId);
    } else if (status === 'running' && taskState === 'paused') {
      taskStates.set(taskId, 'running');
      await fileDownloader.resumeTask(taskId);
    }
  }

  return {
    getTaskState: (taskId: string): TaskState => taskStates.get(taskId) ?? 'lost',

    /** A task whose command is rejected stays silent, so the stall timeout recovers it. */
    synchronizeTasks: coalesceCalls(async () => {
      if (transferStore.getState().isRestored)
        await Promise.allSettled([...taskStates].map(synchronizeTask));
    }),

    startTask({ id, allowsMeteredConnection }: TransferTask, url: string): void {
      fileDownloader.startTask({
        taskId: id,
        url,
        destinationPath: getPartialFilePath(id),
        allowsMeteredConnection,
      });
      taskStates.set(id, 'running');
    },

    async reattachTasks(): Promise<void> {
      // Without the list every task counts as lost, and its transfer starts again.
      const tasks = await fileDownloader.reattachTasks().catch(() => []);
      for (const { taskId, state, receivedBytes } of tasks) {
        if (taskStates.has(taskId)) continue;
        taskStates.set(taskId, state);
        setProgress(taskId, { receivedBytes, updatedAt: 0 });
      }
    },

    recordTaskEnd(taskId: string, state: 'complete' | 'lost'): void {
      taskStates.set(taskId, state);
      unacknowledgedTaskIds.add(taskId);
    },

    acknowledgeEndedTasks(): void {
      unacknowledgedTaskIds.forEach((taskId) => fileDownloader.acknowledgeTask(taskId));
      unacknowledgedTaskIds.clear();
    },
  };
}
