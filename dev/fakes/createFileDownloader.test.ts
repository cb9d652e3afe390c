import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import express from 'express';
import { createStore } from 'zustand';

import { createFileDownloader } from './createFileDownloader';
import { createFileStorage } from './createFileStorage';
import { previewSwitchesSchema } from './previewSwitches';

const FILE_NAME = path.basename(__filename);
const FILE_TEXT = readFileSync(__filename, 'utf8');

let fileServer;
let rangeHeaders;

beforeEach(async () => {
  rangeHeaders = [];
  fileServer = express().use(express.static(__dirname)).listen(0, '127.0.0.1');
  fileServer.on('request', (request) => rangeHeaders.push(request.headers.range));
  await once(fileServer, 'listening');
});

afterEach(() => fileServer.close().closeAllConnections());

function startDownload({
  switches = {},
  fileName = FILE_NAME,
  allowsMeteredConnection = false,
} = {}) {
  const switchStore = createStore(() => previewSwitchesSchema.parse(switches));
  const documentStorage = createFileStorage(new Map(), switchStore);
  const downloader = createFileDownloader({ tasks: new Map(), documentStorage, switchStore });
  downloader.startTask({
    taskId: 'task-1',
    url: `http://127.0.0.1:${fileServer.address().port}/${fileName}`,
    destinationPath: 'track',
    allowsMeteredConnection,
  });
  return { downloader, documentStorage, switchStore };
}

function waitForEvent(downloader, type) {
  return new Promise((resolve) =>
    downloader.subscribe((event) => event.type === type && resolve(event)),
  );
}

test('stores the response at destinationPath', async () => {
  const { downloader, documentStorage } = startDownload();

  await waitForEvent(downloader, 'complete');

  expect(await documentStorage.readText('track')).toBe(FILE_TEXT);
});

test('resumes a paused task from its received bytes', async () => {
  const { downloader, documentStorage, switchStore } = startDownload({
    switches: { downloadSpeed: 'slow' },
  });
  const { receivedBytes } = await waitForEvent(downloader, 'progress');

  await downloader.pauseTask('task-1');
  switchStore.setState({ downloadSpeed: 'full' });
  await downloader.resumeTask('task-1');
  await waitForEvent(downloader, 'complete');

  expect(rangeHeaders).toEqual([undefined, `bytes=${receivedBytes}-`]);
  expect(await documentStorage.readText('track')).toBe(FILE_TEXT);
});

test('sends no request on cellular until Wi-Fi connects', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { downloader, switchStore } = startDownload({ switches: { connection: 'cellular' } });
  expect(fetchSpy).not.toHaveBeenCalled();

  switchStore.setState({ connection: 'wifi' });

  expect(await waitForEvent(downloader, 'complete')).toMatchObject({ taskId: 'task-1' });
});

test('downloads on cellular when allowsMeteredConnection is true', async () => {
  const { downloader } = startDownload({
    switches: { connection: 'cellular' },
    allowsMeteredConnection: true,
  });

  expect(await waitForEvent(downloader, 'complete')).toMatchObject({ taskId: 'task-1' });
});

test('reports the HTTP status of a refused request', async () => {
  const { downloader } = startDownload({ fileName: 'missing' });

  expect(await waitForEvent(downloader, 'error')).toMatchObject({ httpStatus: 404 });
});

test('fails without writing a file while storage is full', async () => {
  const { downloader, documentStorage } = startDownload({ switches: { isStorageFull: true } });

  await waitForEvent(downloader, 'error');

  expect(await documentStorage.getFileSize('track')).toBeUndefined();
});

test('lists a complete task until it is acknowledged', async () => {
  const { downloader } = startDownload();
  await waitForEvent(downloader, 'complete');
  expect(await downloader.reattachTasks()).toMatchObject([{ state: 'complete' }]);

  downloader.acknowledgeTask('task-1');

  expect(await downloader.reattachTasks()).toEqual([]);
});
