import { createHash, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  CHUNK_SIZE,
  createContainer,
  encryptContainer,
  getContainerLength,
} from '../src/downloads/container.ts';
import vector from './container-test-vector.json' with { type: 'json' };

const deviceKey = Buffer.from(vector.deviceKeyHex, 'hex');
const plaintext = Buffer.from(vector.plaintextUtf8);

test('derives the file key of the test vector', () => {
  const { fileKey } = createContainer({
    deviceKey,
    plaintextDigest: createHash('sha256').update(plaintext).digest(),
    plaintextLength: plaintext.length,
    chunkSize: vector.chunkSize,
  });

  expect(fileKey.toString('hex')).toBe(vector.fileKeyHex);
});

test('encrypts the test vector byte for byte', () => {
  const container = encryptContainer(deviceKey, plaintext, vector.chunkSize);

  expect(container.toString('hex')).toBe(vector.containerHex);
});

test.each([1, CHUNK_SIZE - 1, CHUNK_SIZE, CHUNK_SIZE + 1, 2 * CHUNK_SIZE])(
  'predicts the container length for %i plaintext bytes',
  (plaintextLength) => {
    const container = encryptContainer(deviceKey, randomBytes(plaintextLength));

    expect(getContainerLength(plaintextLength)).toBe(container.length);
  },
);
