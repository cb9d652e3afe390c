import type { FileHandle } from 'node:fs/promises';
import { encryptRecord, HEADER_LENGTH, TAG_LENGTH, type Container } from './container.ts';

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

/** Yields `range` of the container, reading and encrypting only the chunks that it overlaps. */
export async function* streamContainerRange(
  file: FileHandle,
  container: Container,
  range: ByteRange,
): AsyncGenerator<Buffer> {
  yield clipToRange(container.header, 0, range);

  const readBuffer = Buffer.allocUnsafe(container.chunkSize);
  const recordLength = container.chunkSize + TAG_LENGTH;
  const firstChunkIndex = Math.floor(Math.max(range.start - HEADER_LENGTH, 0) / recordLength);
  let offset = HEADER_LENGTH + firstChunkIndex * recordLength;

  for (let chunkIndex = firstChunkIndex; offset <= range.end; chunkIndex++) {
    const chunk = await readChunk(file, container, chunkIndex, readBuffer);
    for (const part of encryptRecord(container, chunkIndex, chunk)) {
      yield clipToRange(part, offset, range);
      offset += part.length;
    }
  }
}
