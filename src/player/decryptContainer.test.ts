import { ContainerFormatError } from '@/core/container/containerFormat';
import { createFakeDisk, createFakeFileStorage } from '@test/fakes/createFakeFileStorage';
import { paddingChunkDecryptor } from '@test/fakes/nodeChunkDecryptor';

import testVector from '../../server/test/container-test-vector.json';
import { decryptContainer, InsufficientStorageError } from './decryptContainer';

const CONTAINER = Buffer.from(testVector.containerHex, 'hex');
const [HEADER, FIRST_RECORD, SECOND_RECORD, LAST_RECORD] = [0, 32, 64, 96].map((offset) =>
  CONTAINER.subarray(offset, offset + 32),
);

function replaceByte(bytes, offset, value) {
  return Buffer.from(bytes).fill(value, offset, offset + 1);
}

function createFixture(container = CONTAINER) {
  const disk = createFakeDisk();
  disk.documents.set('track.otd', container);
  const abortController = new AbortController();
  const onRecord = jest.fn();
  const platform = {
    documentStorage: createFakeFileStorage(disk, 'documents'),
    cacheStorage: createFakeFileStorage(disk, 'cache'),
    chunkDecryptor: {
      async importKey(fileKey, additionalData) {
        const decryptRecord = await paddingChunkDecryptor.importKey(fileKey, additionalData);
        return (nonce, record) => decryptRecord(nonce, record).finally(onRecord);
      },
    },
  };
  const runDecryption = (overrides = {}) =>
    decryptContainer(platform, {
      containerPath: 'track.otd',
      outputPath: 'track.flac',
      deviceKey: Buffer.from(testVector.deviceKeyHex, 'hex'),
      signal: abortController.signal,
      ...overrides,
    });
  return { disk, abortController, onRecord, runDecryption };
}

test('decrypts the test vector', async () => {
  const { disk, runDecryption } = createFixture();

  await runDecryption();

  expect(disk.cache.get('track.flac')?.toString()).toBe(testVector.plaintextUtf8);
});

test.each([
  ['is empty', Buffer.alloc(0)],
  ['lacks its last byte', CONTAINER.subarray(0, -1)],
  ['lacks its last record', Buffer.concat([HEADER, FIRST_RECORD, SECOND_RECORD])],
  [
    'lacks its last record and has a matching plaintextLength',
    Buffer.concat([replaceByte(HEADER, 15, 32), FIRST_RECORD, SECOND_RECORD]),
  ],
  ['has reordered records', Buffer.concat([HEADER, SECOND_RECORD, FIRST_RECORD, LAST_RECORD])],
  ['has an appended byte', Buffer.concat([CONTAINER, Buffer.alloc(1)])],
  ['has another magic', replaceByte(CONTAINER, 0, 0)],
  ['has a chunkSize of 0', replaceByte(CONTAINER, 7, 0)],
  ['has a chunkSize above 4 MiB', replaceByte(CONTAINER, 4, 1)],
  ['has an altered salt', replaceByte(CONTAINER, 20, 0)],
  ['has an altered last record', replaceByte(CONTAINER, 97, 0)],
])('rejects a container that %s, and leaves no output', async (_description, container) => {
  const { disk, runDecryption } = createFixture(container);

  await expect(runDecryption()).rejects.toThrow(ContainerFormatError);

  expect(disk.cache.size).toBe(0);
});

test('rejects the device key of another member', async () => {
  const { runDecryption } = createFixture();

  await expect(runDecryption({ deviceKey: Buffer.alloc(32) })).rejects.toThrow(
    ContainerFormatError,
  );
});

test('stops at the next chunk when aborted, and leaves no output', async () => {
  const { disk, abortController, onRecord, runDecryption } = createFixture();
  onRecord.mockImplementation(() => abortController.abort());

  await expect(runDecryption()).rejects.toThrow('aborted');

  expect(onRecord).toHaveBeenCalledTimes(1);
  expect(disk.cache.size).toBe(0);
});

test('reports a full disk before it decrypts a chunk', async () => {
  const { disk, onRecord, runDecryption } = createFixture();
  disk.capacityBytes = CONTAINER.length;

  await expect(runDecryption()).rejects.toThrow(InsufficientStorageError);

  expect(onRecord).not.toHaveBeenCalled();
});

test('reports a disk that fills up during the decryption as full, not as corruption', async () => {
  const { disk, onRecord, runDecryption } = createFixture();
  onRecord.mockImplementation(() => (disk.capacityBytes = CONTAINER.length));

  await expect(runDecryption()).rejects.toThrow(InsufficientStorageError);
});

test('does not report a missing container as corruption', async () => {
  const { runDecryption } = createFixture();

  await expect(runDecryption({ containerPath: 'other.otd' })).rejects.toMatchObject({
    name: 'Error',
    message: 'containerPath other.otd is missing',
  });
});
