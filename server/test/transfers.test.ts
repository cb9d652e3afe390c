import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { get, request } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { getContainerLength } from '../src/downloads/container.ts';
import { putProduct } from './support/adminRequests.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { grantFile } from './support/grantFile.ts';
import { buildFlac, buildFlacWithoutSampleRate, FLAC, M4A, MP3, WEBM } from './support/media.ts';
import type { TestServer } from './support/testServer.ts';

const MEBIBYTE = 1024 ** 2;
// Larger than the socket buffers, so that an unread response stays in progress.
const LARGE_FLAC = buildFlac(32 * MEBIBYTE);
const MEDIA_PATH = '/admin/tracks/track-1/media/hiRes';
const IMAGE_PATH = '/admin/artists/artist-1/image';

function listFileInodes(directory: string, recursive = true) {
  return readdirSync(directory, { recursive, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter(existsSync)
    .map((filePath) => statSync(filePath, { throwIfNoEntry: false }))
    .flatMap((stats) => (stats?.isFile() ? [stats.ino] : []));
}

/** The server runs in the test's process, so its descriptors are in /dev/fd. */
function listOpenFileInodes() {
  return listFileInodes('/dev/fd', false);
}

function startUpload(server: TestServer, urlPath: string, headers = {}) {
  const upload = request(server.url + urlPath, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${TEST_ENVIRONMENT.ADMIN_API_KEY}`, ...headers },
  });
  // Every upload here is aborted or refused, which raises a socket error.
  upload.on('error', () => {});
  upload.flushHeaders();
  return upload;
}

describe('an upload', () => {
  test.for([
    ['MP3', 'hiRes', MP3],
    ['FLAC', 'k320', FLAC],
    ['AAC', 'k320', M4A],
    ['MP4 audio', 'video', M4A],
    ['WebM', 'video', WEBM],
    ['a truncated header', 'hiRes', FLAC.subarray(0, 12)],
    ['FLAC with a sample rate of 0', 'hiRes', buildFlacWithoutSampleRate()],
    ['text', 'k320', Buffer.from('not audio')],
    ['nothing', 'hiRes', Buffer.alloc(0)],
  ])(
    'of %s as %s is refused and leaves no file',
    async ([, quality, content], { server, mediaDirectory }) => {
      await putProduct(server);

      await server.admin.put(`/admin/tracks/track-1/media/${quality}`).send(content).expect(422);

      expect(listFileInodes(mediaDirectory)).toEqual([]);
    },
  );

  test.for([
    [MEDIA_PATH, 4096 * MEBIBYTE + 1, 'audio/flac'],
    [IMAGE_PATH, 20 * MEBIBYTE + 1, 'image/png'],
    ['/admin/artists/artist-1', MEBIBYTE + 1, 'application/json'],
  ] as const)(
    'to %s that declares %i bytes is refused before its body',
    async ([urlPath, byteLength, contentType], { server }) => {
      await putProduct(server);

      const [response] = await once(
        startUpload(server, urlPath, { 'Content-Length': byteLength, 'Content-Type': contentType }),
        'response',
      );

      expect(response.statusCode).toBe(413);
    },
  );

  test('without a declared length is refused when it passes the limit', async ({ server }) => {
    const upload = startUpload(server, IMAGE_PATH);

    upload.write(Buffer.alloc(20 * MEBIBYTE + 1));

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
  });

  test('that is aborted leaves no file or open handle', async ({ server, mediaDirectory }) => {
    await putProduct(server);
    const upload = startUpload(server, MEDIA_PATH, { 'Content-Length': 2 * FLAC.length });
    upload.write(FLAC);
    await expect.poll(() => listFileInodes(mediaDirectory)).toHaveLength(1);
    const [inode] = listFileInodes(mediaDirectory);

    upload.destroy();

    await expect.poll(() => listFileInodes(mediaDirectory)).toEqual([]);
    expect(listOpenFileInodes()).not.toContain(inode);
  });
});

describe('a download', () => {
  test('that is aborted closes its file', async ({ server, member, mediaDirectory }) => {
    const file = await grantFile(server, member, LARGE_FLAC);
    const [inode] = listFileInodes(mediaDirectory);
    const [response] = await once(get(server.url + file.path), 'response');
    expect(listOpenFileInodes()).toContain(inode);

    response.destroy();

    await expect.poll(listOpenFileInodes).not.toContain(inode);
  });

  test('in progress completes during a graceful shutdown', async ({ server, member }) => {
    const file = await grantFile(server, member, LARGE_FLAC);
    const [response] = await once(get(server.url + file.path), 'response');

    const [, container] = await Promise.all([server.stop(), buffer(response)]);

    expect(container.length).toBe(getContainerLength(LARGE_FLAC.length));
  });
});
