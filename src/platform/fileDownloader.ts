import type { Subscribe } from '@/core/async/createEventEmitter';

export interface DownloadRequest {
  taskId: string;
  url: string;
  /** Relative to `documentStorage`. The parent directory must exist. */
  destinationPath: string;
  /** Fixed for the life of the task, also across pause and resume. */
  allowsMeteredConnection: boolean;
}

export type DownloadEvent =
  | { type: 'begin'; taskId: string }
  | { type: 'progress'; taskId: string; receivedBytes: number }
  | { type: 'complete'; taskId: string }
  | { type: 'error'; taskId: string; message: string; httpStatus?: number };

export interface ExistingDownloadTask {
  taskId: string;
  state: 'running' | 'paused' | 'complete';
  receivedBytes: number;
}

/**
 * The operating system's background downloader. A paused task keeps its bytes; a task that failed
 * or was cancelled is gone, and its successor starts from zero.
 */
export interface FileDownloader {
  startTask(request: DownloadRequest): void;
  pauseTask(taskId: string): Promise<void>;
  resumeTask(taskId: string): Promise<void>;
  /** The task emits no further event. */
  cancelTask(taskId: string): Promise<void>;
  /** Returns the tasks of an earlier launch, which emit events again from now on. */
  reattachTasks(): Promise<ExistingDownloadTask[]>;
  /** Reports that a `complete` or `error` event was handled, so iOS may suspend the app again. */
  acknowledgeTask(taskId: string): void;
  subscribe: Subscribe<DownloadEvent>;
}
