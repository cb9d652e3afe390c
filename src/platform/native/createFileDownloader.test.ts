import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createFileDownloader } from './createFileDownloader';

// The library's JavaScript runs unchanged, above this mock of its native module.
const nativeDownloader = {
  documents: '/app data',
  TaskRunning: 0,
  TaskSuspended: 1,
  TaskCanceling: 2,
  TaskCompleted: 3,
  download: jest.fn(),
  pauseTask: jest.fn(),
  resumeTask: jest.fn(),
  stopTask: jest.fn(),
  completeHandler: jest.fn(),
  getExistingDownloadTasks: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNBackgroundDownloader = nativeDownloader;

const taskId = 'task-1';
const REQUEST = {
  taskId,
  url: 'https://api.example.com/files/track-1',
  destinationPath: 'downloads/track-1.part',
  allowsMeteredConnection: false,
};

function createTestDownloader() {
  const downloader = createFileDownloader({ getUri: (path) => `file:///app%20data/${path}` });
  const events = [];
  downloader.subscribe((event) => events.push(event));
  return { downloader, events };
}

function emitProgress(bytesDownloaded) {
  DeviceEventEmitter.emit('downloadProgress', [{ id: taskId, bytesDownloaded, bytesTotal: 900 }]);
}

beforeEach(() => jest.clearAllMocks());

test('starts a transfer to the decoded absolute path', () => {
  createTestDownloader().downloader.startTask(REQUEST);

  expect(nativeDownloader.download).toHaveBeenCalledWith(
    expect.objectContaining({
      id: taskId,
      url: REQUEST.url,
      destination: '/app data/downloads/track-1.part',
    }),
  );
});

test.each([true, false])('passes allowsMeteredConnection %s to the transfer', (isAllowed) => {
  createTestDownloader().downloader.startTask({ ...REQUEST, allowsMeteredConnection: isAllowed });

  expect(nativeDownloader.download).toHaveBeenCalledWith(
    expect.objectContaining({ isAllowedOverMetered: isAllowed }),
  );
});

test('emits the events of a successful transfer', () => {
  const { downloader, events } = createTestDownloader();
  downloader.startTask(REQUEST);

  DeviceEventEmitter.emit('downloadBegin', { id: taskId, expectedBytes: 900 });
  emitProgress(300);
  DeviceEventEmitter.emit('downloadComplete', { id: taskId });

  expect(events).toEqual([
    { type: 'begin', taskId },
    { type: 'progress', taskId, receivedBytes: 300 },
    { type: 'complete', taskId },
  ]);
});

test.each([
  [403, 403],
  [503, 503],
  [-1, undefined],
  [-1009, undefined],
  [1008, undefined],
])('translates errorCode %s to httpStatus %s', (errorCode, httpStatus) => {
  const { downloader, events } = createTestDownloader();
  downloader.startTask(REQUEST);

  DeviceEventEmitter.emit('downloadFailed', { id: taskId, error: 'Failed', errorCode });

  expect(events).toEqual([{ type: 'error', taskId, message: 'Failed', httpStatus }]);
});

test.each([
  ['pauseTask', 'pauseTask'],
  ['resumeTask', 'resumeTask'],
  ['cancelTask', 'stopTask'],
  ['acknowledgeTask', 'completeHandler'],
])('%s calls the native %s', async (methodName, nativeMethodName) => {
  const { downloader } = createTestDownloader();
  downloader.startTask(REQUEST);

  await downloader[methodName](taskId);

  expect(nativeDownloader[nativeMethodName]).toHaveBeenCalledWith(taskId);
});

test('emits nothing for a cancelled task', async () => {
  const { downloader, events } = createTestDownloader();
  downloader.startTask(REQUEST);
  await downloader.cancelTask(taskId);

  emitProgress(300);

  expect(events).toEqual([]);
});

test('does not pause a task that has completed', async () => {
  const { downloader } = createTestDownloader();
  downloader.startTask(REQUEST);
  DeviceEventEmitter.emit('downloadComplete', { id: taskId });

  await downloader.pauseTask(taskId);

  expect(nativeDownloader.pauseTask).not.toHaveBeenCalled();
});

test.each([
  ['running', nativeDownloader.TaskRunning, 300],
  ['paused', nativeDownloader.TaskSuspended, 300],
  ['complete', nativeDownloader.TaskCompleted, 900],
])('lists a %s task of an earlier launch', async (state, nativeState, receivedBytes) => {
  nativeDownloader.getExistingDownloadTasks.mockResolvedValue([
    { id: taskId, state: nativeState, bytesDownloaded: receivedBytes, bytesTotal: 900 },
  ]);

  expect(await createTestDownloader().downloader.reattachTasks()).toEqual([
    { taskId, state, receivedBytes },
  ]);
});

test('emits the events of a reattached task', async () => {
  nativeDownloader.getExistingDownloadTasks.mockResolvedValue([
    { id: taskId, state: nativeDownloader.TaskRunning },
  ]);
  const { downloader, events } = createTestDownloader();
  await downloader.reattachTasks();

  emitProgress(600);

  expect(events).toEqual([{ type: 'progress', taskId, receivedBytes: 600 }]);
});
