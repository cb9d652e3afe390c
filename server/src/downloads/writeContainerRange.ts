import type { FileHandle } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { encryptRecord, HEADER_LENGTH, TAG_LENGTH, type Container } from './container.ts';
import { freeBuffer } from './freeBuffer.ts';

/** Both offsets are inclusive, as in the Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

async function readChunk(
  file: FileHandle,
  container: Container,
  chunkIndex: number,
  buffer: Buffer,
): Promise<Buffer> {
  const position = chunkIndex * container.chunkSize;
  const length = Math.min(container.chunkSize, container.plaintextLength - position);
  const { bytesRead } = await file.read(buffer, 0, length, position);
  if (bytesRead !== length) {
    throw new Error(`Read ${bytesRead} bytes at position ${position}, expected ${length}`);
  }
  return buffer.subarray(0, length);
}

/** Returns the bytes of `part` that lie in `range`, given the container offset of its first byte. */
function clipToRange(part: Buffer, offset: number, range: ByteRange): Buffer {
  return part.subarray(Math.max(range.start - offset, 0), Math.max(range.end + 1 - offset, 0));
}

/** Node ends the process when a promise rejects before anything awaits it. */
function deferRejection<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}

function waitForDrainOrClose(output: Writable): Promise<void> {
  return new Promise((resolve) => {
    function handleEvent() {
      output.off('drain', handleEvent).off('close', handleEvent);
      resolve();
    }
    output.on('drain', handleEvent).on('close', handleEvent);
  });
}

/**
 * Writes `range` of the container, reading and encrypting only the chunks that it overlaps.
 * Returns early when `output` is destroyed, as by a client that disconnects.
 */
export async function writeContainerRange(
  output: Writable,
  file: FileHandle,
  container: Container,
  range: ByteRange,
): Promise<void> {
  output.write(clipToRange(container.header, 0, range));
  if (range.end < HEADER_LENGTH) return;

  const recordLength = container.chunkSize + TAG_LENGTH;
  const firstChunkIndex = Math.floor(Math.max(range.start - HEADER_LENGTH, 0) / recordLength);
  const lastChunkIndex = Math.floor((range.end - HEADER_LENGTH) / recordLength);
  const readBuffer = Buffer.allocUnsafe(container.chunkSize);
  let pendingChunk = readChunk(file, container, firstChunkIndex, readBuffer);

  for (let chunkIndex = firstChunkIndex; chunkIndex <= lastChunkIndex; chunkIndex++) {
    const [ciphertext, tag] = encryptRecord(container, chunkIndex, await pendingChunk);
    if (output.destroyed) return;
    // readBuffer is free again, so the next read overlaps the write of this record.
    if (chunkIndex < lastChunkIndex) {
      pendingChunk = deferRejection(readChunk(file, container, chunkIndex + 1, readBuffer));
    }
    const recordOffset = HEADER_LENGTH + chunkIndex * recordLength;
    // With many clients, leaving each ciphertext to the garbage collector cuts throughput by a third.
    output.write(clipToRange(ciphertext, recordOffset, range), () => freeBuffer(ciphertext.buffer));
    const canContinue = output.write(clipToRange(tag, recordOffset + ciphertext.length, range));
    if (!canContinue) await waitForDrainOrClose(output);
  }
}
