import { randomBytes } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { CHUNK_SIZE, createContainer, getContainerLength } from '../src/downloads/container.ts';
import { streamContainerRange } from '../src/downloads/streamContainerRange.ts';
import { test } from './support/fixtures.ts';

async function consumeSlowly(parts: AsyncIterator<Buffer>) {
  while (!(await parts.next()).done) await sleep(20);
}

test('passes a failed read-ahead to a slow consumer', async ({ mediaDirectory }) => {
  const plaintextLength = 2 * CHUNK_SIZE;
  const truncatedFilePath = path.join(mediaDirectory, 'truncated');
  await writeFile(truncatedFilePath, Buffer.alloc(CHUNK_SIZE));
  const file = await open(truncatedFilePath);
  onTestFinished(() => file.close());
  const container = createContainer({
    deviceKey: randomBytes(32),
    plaintextDigest: randomBytes(32),
    plaintextLength,
  });

  const parts = streamContainerRange(file, container, {
    start: 0,
    end: getContainerLength(plaintextLength) - 1,
  });

  await expect(consumeSlowly(parts)).rejects.toThrow(`Read 0 bytes at position ${CHUNK_SIZE}`);
});
