import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { DownloadEvent, DownloadRequest } from '@/platform/fileDownloader';

import { getUsedBytes } from './createFakeFileStorage';
import type { FakePhone } from './createFakePhone';
import type { FakeServer } from './createFakeServer';

/**
 * What happens to a response body. `stalled` stops halfway, `reset` fails halfway, `truncated`
 * completes with half of the bytes, `zeroed` with the wrong bytes, and `silent` never begins.
 */
export type BodyMode = 'complete' | 'stalled' | 'reset' | 'truncated' | 'zeroed' | 'silent';

interface FakeTask extends DownloadRequest {
  trackId: string;
  state: 'running' | 'paused';
  hasBegun: boolean;
  receivedBytes: number;
}

/** The operating system's side of the downloader, which outlives the app's process. */
export function createFakeDownloadSession() {
  return {
    tasks: new Map<string, FakeTask>(),
    defaultBodyMode: 'complete' as BodyMode,
    bodyModesByTrackId: new Map<string, BodyMode>(),
    /** The part of an incomplete body that arrives. */
    partialBodyFraction: 0.5,
    /** The track of every task that was started, in order. */
    startedTrackIds: [] as string[],
    transferredBytes: { unmetered: 0, metered: 0, offline: 0 },
    /** The launch that receives each task's events. */
    listenersByTaskId: new Map<string, (event: DownloadEvent) => void>(),
  };
}

/** Tasks advance on promises alone and, as on Android, append to their destination file. */
export function createFakeFileDownloader(server: FakeServer, phone: FakePhone) {
  const session = phone.downloadSession;
  const { tasks, listenersByTaskId } = session;
  const { emit, subscribe } = createEventEmitter<DownloadEvent>();
  const getBodyMode = ({ trackId }: FakeTask) =>
    session.bodyModesByTrackId.get(trackId) ?? session.defaultBodyMode;
  const sendEvent = (event: DownloadEvent) => listenersByTaskId.get(event.taskId)?.(event);
  listenersByTaskId.clear();

  function endTask(event: DownloadEvent) {
    tasks.delete(event.taskId);
    sendEvent(event);
  }

  function canReceive(task: FakeTask) {
    const isAllowed =
      phone.connectionType === 'unmetered' ||
      (phone.connectionType === 'metered' && task.allowsMeteredConnection);
    return (
      isAllowed &&
      tasks.has(task.taskId) &&
      task.state === 'running' &&
      getBodyMode(task) !== 'silent'
    );
  }

  function receiveBody(task: FakeTask, body: Buffer) {
    const { taskId } = task;
    const mode = getBodyMode(task);
    if (!task.hasBegun) sendEvent({ type: 'begin', taskId });
    task.hasBegun = true;

    const receivedBytes =
      mode === 'complete' || mode === 'zeroed'
        ? body.length
        : Math.floor(body.length * session.partialBodyFraction);
    const addedBytes = receivedBytes - task.receivedBytes;
    if (getUsedBytes(phone.disk) + addedBytes > phone.disk.capacityBytes) {
      return endTask({ type: 'error', taskId, message: 'No space left on device' });
    }
    if (addedBytes > 0) {
      task.receivedBytes = receivedBytes;
      session.transferredBytes[phone.connectionType] += addedBytes;
      const contents =
        mode === 'zeroed' ? Buffer.alloc(receivedBytes) : body.subarray(0, receivedBytes);
      phone.disk.documents.set(task.destinationPath, contents);
      sendEvent({ type: 'progress', taskId, receivedBytes });
    }
    if (mode === 'reset') endTask({ type: 'error', taskId, message: 'Connection reset' });
    else if (mode !== 'stalled') endTask({ type: 'complete', taskId });
  }

  async function advanceTask(task: FakeTask) {
    const { taskId, url } = task;
    const response = await server.handleRequest({ method: 'GET', url });
    if (!canReceive(task)) return;
    if (response === 'connectionReset')
      endTask({ type: 'error', taskId, message: 'Connection reset' });
    else if (Buffer.isBuffer(response.body)) receiveBody(task, response.body);
    else endTask({ type: 'error', taskId, message: 'HTTP error', httpStatus: response.status });
  }

  async function setTaskState(taskId: string, state: FakeTask['state']) {
    const task = tasks.get(taskId);
    if (!task) return;
    task.state = state;
    void advanceTask(task);
  }

  return {
    subscribe,
    pauseTask: (taskId: string) => setTaskState(taskId, 'paused'),
    resumeTask: (taskId: string) => setTaskState(taskId, 'running'),
    cancelTask: async (taskId: string) => void tasks.delete(taskId),
    acknowledgeTask: jest.fn(),

    startTask(request: DownloadRequest) {
      const trackId = new URL(request.url).pathname.replace('/files/', '');
      tasks.set(request.taskId, {
        ...request,
        trackId,
        state: 'running',
        hasBegun: false,
        receivedBytes: 0,
      });
      listenersByTaskId.set(request.taskId, emit);
      session.startedTrackIds.push(trackId);
      void setTaskState(request.taskId, 'running');
    },

    /** A task that ended while the app was not running is not listed and emits nothing. */
    async reattachTasks() {
      tasks.forEach(({ taskId }) => listenersByTaskId.set(taskId, emit));
      return [...tasks.values()].map(({ taskId, state, receivedBytes }) => ({
        taskId,
        state,
        receivedBytes,
      }));
    },

    /** Applies to the running and the later tasks of `trackId`, or of every other track. */
    setBodyMode(mode: BodyMode, trackId?: string) {
      if (trackId) session.bodyModesByTrackId.set(trackId, mode);
      else session.defaultBodyMode = mode;
      tasks.forEach(advanceTask);
    },

    /** Moves the point at which an incomplete body stops, for the running and the later tasks. */
    setPartialBodyFraction(fraction: number) {
      session.partialBodyFraction = fraction;
      tasks.forEach(advanceTask);
    },

    /** The tasks continue without events, as after the system has ended the app's process. */
    detachTasks: () => listenersByTaskId.clear(),
  };
}
