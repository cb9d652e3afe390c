import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { getContainerLength } from '../src/downloads/container.ts';
import { putProduct } from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { grantFile } from './support/grantFile.ts';
import { buildFlac, buildFlacWithoutSampleRate, FLAC, M4A, MP3, WEBM } from './support/media.ts';
import { startRequest } from './support/startRequest.ts';

const MEBIBYTE = 1024 ** 2;
// Larger than the socket buffers, so that an unread response stays in progress.
const LARGE_FLAC = buildFlac(32 * MEBIBYTE);
const MEDIA_PATH = '/admin/tracks/track-1/media/hiRes';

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

  test('that is aborted leaves no file or open handle', async ({ server, mediaDirectory }) => {
    await putProduct(server);
    const upload = startRequest(server, 'PUT', MEDIA_PATH, { 'Content-Length': 2 * FLAC.length });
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
