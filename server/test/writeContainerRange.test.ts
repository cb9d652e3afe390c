import { randomBytes } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Writable } from 'node:stream';
import { expect, onTestFinished } from 'vitest';
import { CHUNK_SIZE, createContainer, getContainerLength } from '../src/downloads/container.ts';
import { writeContainerRange } from '../src/downloads/writeContainerRange.ts';
import { test } from './support/fixtures.ts';

const PLAINTEXT_LENGTH = 3 * CHUNK_SIZE;

async function writeContainer(output: Writable, directory: string, fileLength = PLAINTEXT_LENGTH) {
  const filePath = path.join(directory, 'plaintext');
  await writeFile(filePath, Buffer.alloc(fileLength));
  const file = await open(filePath);
  const container = createContainer({
    deviceKey: randomBytes(32),
    plaintextDigest: randomBytes(32),
    plaintextLength: PLAINTEXT_LENGTH,
  });
  const range = { start: 0, end: getContainerLength(PLAINTEXT_LENGTH) - 1 };
  await writeContainerRange(output, file, container, range).finally(() => file.close());
}

/** Resolves when the first ciphertext reaches the output, which leaves that write unfinished. */
async function startBlockedWrite(directory: string) {
  let blockedWrite;
  const output = new Writable({
    write(bytes, _encoding, finishWrite) {
      if (bytes.length === CHUNK_SIZE) blockedWrite ??= { ciphertext: bytes, finishWrite };
      else finishWrite();
    },
  });
  const completion = writeContainer(output, directory);
  onTestFinished(async () => {
    output.destroy();
    await completion;
  });
  await expect.poll(() => blockedWrite).toBeDefined();
  return { ...blockedWrite, output, completion };
}

test('keeps a ciphertext while the output is writing it', async ({ mediaDirectory }) => {
  const { ciphertext } = await startBlockedWrite(mediaDirectory);

  expect(ciphertext.length).toBe(CHUNK_SIZE);
});

test('frees a ciphertext once the output has written it', async ({ mediaDirectory }) => {
  const { ciphertext, finishWrite } = await startBlockedWrite(mediaDirectory);

  finishWrite();

  await expect.poll(() => ciphertext.length).toBe(0);
});

test('holds one record for an output that is blocked', async ({ mediaDirectory }) => {
  const { output } = await startBlockedWrite(mediaDirectory);

  expect(output.writableLength).toBeLessThan(2 * CHUNK_SIZE);
});

test('returns when a blocked output is destroyed', async ({ mediaDirectory }) => {
  const { output, completion } = await startBlockedWrite(mediaDirectory);

  output.destroy();

  await expect(completion).resolves.toBeUndefined();
});

test('rejects when a read-ahead fails during a slow write', async ({ mediaDirectory }) => {
  const slowOutput = new Writable({
    write: (_bytes, _encoding, finishWrite) => void setTimeout(finishWrite, 20),
  });

  const completion = writeContainer(slowOutput, mediaDirectory, CHUNK_SIZE);

  await expect(completion).rejects.toThrow(`Read 0 bytes at position ${CHUNK_SIZE}`);
});
