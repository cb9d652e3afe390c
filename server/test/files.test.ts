import { describe, expect } from 'vitest';
import {
  CHUNK_SIZE,
  encryptContainer,
  getContainerLength,
  HEADER_LENGTH,
  TAG_LENGTH,
} from '../src/downloads/container.ts';
import { putMedia } from './support/adminRequests.ts';
import { advanceClock, HOUR_MS } from './support/clock.ts';
import { test } from './support/fixtures.ts';
import { grantFile } from './support/grantFile.ts';
import { buildFlac } from './support/media.ts';

const PLAINTEXT = buildFlac(2 * CHUNK_SIZE + 1000);
const CONTAINER_LENGTH = getContainerLength(PLAINTEXT.length);
const SECOND_RECORD_OFFSET = HEADER_LENGTH + CHUNK_SIZE + TAG_LENGTH;

test.for([CHUNK_SIZE - 1, CHUNK_SIZE, 2 * CHUNK_SIZE + 1])(
  'streams the container of a %i-byte file',
  async (plaintextLength, { server, member }) => {
    const plaintext = buildFlac(plaintextLength);
    const { path, deviceKey } = await grantFile(server, member, plaintext);

    const { body } = await server.guest.get(path).expect(200);

    expect(body.equals(encryptContainer(deviceKey, plaintext))).toBe(true);
  },
);

test('answers HEAD with the length and range support', async ({ server, member }) => {
  const { path } = await grantFile(server, member, PLAINTEXT);

  await server.guest
    .head(path)
    .expect(200)
    .expect('Content-Length', String(CONTAINER_LENGTH))
    .expect('Accept-Ranges', 'bytes');
});

describe('a range request', () => {
  test.for([
    { name: 'the first byte', start: 0, end: 0 },
    { name: 'the header', start: 0, end: HEADER_LENGTH - 1 },
    { name: 'the end of the header and the start of a record', start: 20, end: 100 },
    { name: 'a part of a tag', start: SECOND_RECORD_OFFSET - 10, end: SECOND_RECORD_OFFSET - 5 },
    { name: 'a record boundary', start: SECOND_RECORD_OFFSET - 1, end: SECOND_RECORD_OFFSET },
    { name: 'the last two records', start: SECOND_RECORD_OFFSET, end: CONTAINER_LENGTH - 1 },
    { name: 'the last byte', start: CONTAINER_LENGTH - 1, end: CONTAINER_LENGTH - 1 },
  ])('returns $name', async ({ start, end }, { server, member }) => {
    const { path, deviceKey } = await grantFile(server, member, PLAINTEXT);

    const { body } = await server.guest
      .get(path)
      .set('Range', `bytes=${start}-${end}`)
      .expect(206)
      .expect('Content-Range', `bytes ${start}-${end}/${CONTAINER_LENGTH}`);

    expect(body.equals(encryptContainer(deviceKey, PLAINTEXT).subarray(start, end + 1))).toBe(true);
  });

  test("resumes one instance's download on another", async ({ server, member, startInstance }) => {
    const { path, deviceKey } = await grantFile(server, member, PLAINTEXT);
    const firstPart = await server.guest.get(path).set('Range', 'bytes=0-599999');
    const otherServer = await startInstance();

    const secondPart = await otherServer.guest
      .get(path)
      .set({ Range: 'bytes=600000-', 'If-Range': firstPart.headers.etag })
      .expect(206);

    const container = Buffer.concat([firstPart.body, secondPart.body]);
    expect(container.equals(encryptContainer(deviceKey, PLAINTEXT))).toBe(true);
  });

  test.for([
    { Range: 'bytes=10-', 'If-Range': '"stale"' },
    { Range: 'bytes=0-1,10-11' },
    { Range: 'malformed' },
  ])('returns the whole container for %o', async (headers, { server, member }) => {
    const { path } = await grantFile(server, member, PLAINTEXT);

    const { body } = await server.guest.get(path).set(headers).expect(200);

    expect(body.length).toBe(CONTAINER_LENGTH);
  });

  test('past the end is answered with 416', async ({ server, member }) => {
    const { path } = await grantFile(server, member, PLAINTEXT);

    await server.guest
      .get(path)
      .set('Range', `bytes=${CONTAINER_LENGTH}-`)
      .expect(416)
      .expect('Content-Range', `bytes */${CONTAINER_LENGTH}`);
  });
});

describe('a file URL', () => {
  test.for([
    ['memberId', 'member-1', 'member-2'],
    ['deviceId', 'device-1', 'device-2'],
    ['expiry', 'expiresAtMs=', 'expiresAtMs=1'],
    ['digest', /[0-9a-f]{64}/, '0'.repeat(64)],
    ['signature', 'signature=', 'signature=A'],
  ] as const)(
    'with an altered %s is refused',
    async ([, original, replacement], { server, member }) => {
      const { path } = await grantFile(server, member);

      const { body } = await server.guest.get(path.replace(original, replacement));

      expect(body).toMatchObject({ status: 403, code: 'invalid_signature' });
    },
  );

  test.for([
    [23, 200],
    [24, 403],
  ])('after %i hours is answered with %i', async ([hourCount, status], { server, member }) => {
    const { path } = await grantFile(server, member);

    advanceClock(hourCount * HOUR_MS);

    await server.guest.get(path).expect(status);
  });

  test('keeps serving its own upload after the media is replaced', async ({ server, member }) => {
    const { path, deviceKey } = await grantFile(server, member, PLAINTEXT);
    await putMedia(server, 'hiRes', buildFlac(PLAINTEXT.length));

    const { body } = await server.guest.get(path).expect(200);

    expect(body.equals(encryptContainer(deviceKey, PLAINTEXT))).toBe(true);
  });
});
