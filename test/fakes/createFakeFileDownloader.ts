import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { DownloadEvent, DownloadRequest } from '@/platform/fileDownloader';

import type { FakePhone } from './createFakePhone';
import type { FakeServer } from './createFakeServer';

/** Completes each task at once with the container that the fixture server sends. */
export function createFakeFileDownloader(server: FakeServer, phone: FakePhone) {
  const { emit, subscribe } = createEventEmitter<DownloadEvent>();

  async function runTask({ taskId, url, destinationPath }: DownloadRequest) {
    const response = await server.handleRequest({ method: 'GET', url });
    if (response === 'connectionReset' || !Buffer.isBuffer(response.body)) {
      return emit({ type: 'error', taskId, message: `Request to ${url} failed` });
    }
    emit({ type: 'begin', taskId });
    phone.disk.documents.set(destinationPath, response.body);
    emit({ type: 'complete', taskId });
  }

  return {
    startTask: (request: DownloadRequest) => void runTask(request),
    pauseTask: async () => {},
    resumeTask: async () => {},
    cancelTask: async () => {},
    reattachTasks: async () => [],
    acknowledgeTask: () => {},
    subscribe,
  };
}
