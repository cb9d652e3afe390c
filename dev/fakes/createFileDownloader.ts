import type { StoreApi } from 'zustand';

import { createEventEmitter } from '@/core/async/createEventEmitter';
import type {
  DownloadEvent,
  DownloadRequest,
  ExistingDownloadTask,
  FileDownloader,
} from '@/platform/fileDownloader';

import type { BlobFileStorage } from './createFileStorage';
import type { PersistentMap } from './openPersistentMap';
import type { PreviewSwitches } from './previewSwitches';
import { readResponseChunks } from './readResponseChunks';

const HTTP_PARTIAL_CONTENT = 206;
const PROGRESS_INTERVAL_MS = 250;

export interface DownloadTask extends DownloadRequest {
  state: ExistingDownloadTask['state'];
  receivedData: Blob;
}

interface Dependencies {
  tasks: PersistentMap<DownloadTask>;
  documentStorage: BlobFileStorage;
  switchStore: StoreApi<PreviewSwitches>;
}

/** Like a phone's downloader, it holds a task without any event while no connection is allowed. */
export function createFileDownloader({
  tasks,
  documentStorage,
  switchStore,
}: Dependencies): FileDownloader {
  const { emit, subscribe } = createEventEmitter<DownloadEvent>();
  const activeTransfers = new Map<string, AbortController>();

  async function receiveData(task: DownloadTask, response: Response, signal: AbortSignal) {
    const { taskId } = task;
    if (response.status !== HTTP_PARTIAL_CONTENT) {
      task.receivedData = new Blob();
      emit({ type: 'begin', taskId });
    }

    const isSlow = () => switchStore.getState().downloadSpeed === 'slow';
    let nextProgressAt = 0;
    for await (const chunk of readResponseChunks(response, isSlow)) {
      signal.throwIfAborted();
      if (switchStore.getState().isStorageFull) {
        throw new Error('No space left on device');
      }
      task.receivedData = new Blob([task.receivedData, chunk]);
      if (Date.now() >= nextProgressAt) {
        nextProgressAt = Date.now() + PROGRESS_INTERVAL_MS;
        emit({ type: 'progress', taskId, receivedBytes: task.receivedData.size });
      }
    }
  }

  /** Returns the event that ends the task. */
  async function transferFile(task: DownloadTask, signal: AbortSignal): Promise<DownloadEvent> {
    const { taskId, url, receivedData } = task;
    const headers = receivedData.size > 0 ? { Range: `bytes=${receivedData.size}-` } : undefined;
    try {
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      if (!response.ok) {
        return { type: 'error', taskId, message: response.statusText, httpStatus: response.status };
      }
      await receiveData(task, response, signal);
      await documentStorage.writeBlob(task.destinationPath, task.receivedData);
      return { type: 'complete', taskId };
    } catch (error) {
      return { type: 'error', taskId, message: String(error) };
    }
  }

  async function runTransfer(task: DownloadTask): Promise<void> {
    const abortController = new AbortController();
    activeTransfers.set(task.taskId, abortController);
    const finalEvent = await transferFile(task, abortController.signal);
    if (abortController.signal.aborted) {
      return;
    }
    if (finalEvent.type === 'complete') {
      setTaskState(task, 'complete');
    } else {
      removeTask(task.taskId);
    }
    emit(finalEvent);
  }

  function abortTransfer(taskId: string): void {
    activeTransfers.get(taskId)?.abort();
    activeTransfers.delete(taskId);
  }

  function updateTransfer(task: DownloadTask): void {
    if (task.state !== 'running' || !isConnectionAllowed(task, switchStore.getState())) {
      abortTransfer(task.taskId);
    } else if (!activeTransfers.has(task.taskId)) {
      void runTransfer(task);
    }
  }

  function setTaskState(task: DownloadTask, state: DownloadTask['state']): void {
    task.state = state;
    tasks.set(task.taskId, task);
    updateTransfer(task);
  }

  function setUnfinishedTaskState(taskId: string, state: 'running' | 'paused'): void {
    const task = tasks.get(taskId);
    if (task && task.state !== 'complete') {
      setTaskState(task, state);
    }
  }

  function removeTask(taskId: string): void {
    abortTransfer(taskId);
    tasks.delete(taskId);
  }

  switchStore.subscribe(() => [...tasks.values()].forEach(updateTransfer));

  return {
    startTask(request) {
      abortTransfer(request.taskId);
      setTaskState({ ...request, state: 'running', receivedData: new Blob() }, 'running');
    },
    pauseTask: async (taskId) => setUnfinishedTaskState(taskId, 'paused'),
    resumeTask: async (taskId) => setUnfinishedTaskState(taskId, 'running'),
    cancelTask: async (taskId) => removeTask(taskId),
    async reattachTasks() {
      const existingTasks = [...tasks.values()];
      existingTasks.forEach(updateTransfer);
      return existingTasks.map(({ taskId, state, receivedData }) => ({
        taskId,
        state,
        receivedBytes: receivedData.size,
      }));
    },
    acknowledgeTask(taskId) {
      if (tasks.get(taskId)?.state === 'complete') {
        removeTask(taskId);
      }
    },
    subscribe,
  };
}

function isConnectionAllowed(request: DownloadRequest, { connection }: PreviewSwitches): boolean {
  return connection === 'wifi' || (connection === 'cellular' && request.allowsMeteredConnection);
}
