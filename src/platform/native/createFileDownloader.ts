import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
} from '@kesha-antonov/react-native-background-downloader';

import { createEventEmitter } from '@/core/async/createEventEmitter';
import type {
  DownloadEvent,
  ExistingDownloadTask,
  FileDownloader,
} from '@/platform/fileDownloader';
import type { FileStorage } from '@/platform/fileStorage';

type DownloadTask = ReturnType<typeof createDownloadTask>;

const PROGRESS_INTERVAL_MS = 500;
// With the default of 1 MiB, a slow transfer would report so rarely that it looks stalled.
const PROGRESS_MIN_BYTES = 32 * 1024;

/** `errorCode` is an HTTP status, or a platform error code outside the range of HTTP statuses. */
function getHttpStatus(errorCode: number): number | undefined {
  return errorCode >= 300 && errorCode <= 599 ? errorCode : undefined;
}

function getTaskState({ state }: DownloadTask): ExistingDownloadTask['state'] {
  if (state === 'DONE') return 'complete';
  return state === 'PAUSED' ? 'paused' : 'running';
}

export function createFileDownloader(documentStorage: Pick<FileStorage, 'getUri'>): FileDownloader {
  setConfig({ progressInterval: PROGRESS_INTERVAL_MS, progressMinBytes: PROGRESS_MIN_BYTES });
  const { emit, subscribe } = createEventEmitter<DownloadEvent>();
  const tasksById = new Map<string, DownloadTask>();

  function attachTask(task: DownloadTask): void {
    const taskId = task.id;
    tasksById.set(taskId, task);

    function forwardEvent(event: DownloadEvent): void {
      // The library keeps calling the handlers of a stopped task.
      if (tasksById.get(taskId) !== task) return;
      if (event.type === 'complete' || event.type === 'error') tasksById.delete(taskId);
      emit(event);
    }

    task
      .begin(() => forwardEvent({ type: 'begin', taskId }))
      .progress(({ bytesDownloaded }) =>
        forwardEvent({ type: 'progress', taskId, receivedBytes: bytesDownloaded }),
      )
      .done(() => forwardEvent({ type: 'complete', taskId }))
      .error(({ error, errorCode }) =>
        forwardEvent({
          type: 'error',
          taskId,
          message: error,
          httpStatus: getHttpStatus(errorCode),
        }),
      );
  }

  return {
    startTask({ taskId, url, destinationPath, allowsMeteredConnection }) {
      const task = createDownloadTask({
        id: taskId,
        url,
        // The library removes the file:// prefix but does not percent-decode the path.
        destination: decodeURIComponent(documentStorage.getUri(destinationPath)),
        isAllowedOverMetered: allowsMeteredConnection,
      });
      attachTask(task);
      task.start();
    },

    pauseTask: async (taskId) => tasksById.get(taskId)?.pause(),
    resumeTask: async (taskId) => tasksById.get(taskId)?.resume(),

    async cancelTask(taskId) {
      const task = tasksById.get(taskId);
      tasksById.delete(taskId);
      await task?.stop();
    },

    async reattachTasks() {
      const tasks = await getExistingDownloadTasks();
      tasks.forEach(attachTask);
      return tasks.map((task) => ({
        taskId: task.id,
        state: getTaskState(task),
        receivedBytes: task.bytesDownloaded,
      }));
    },

    acknowledgeTask: (taskId) => void completeHandler(taskId),
    subscribe,
  };
}
