import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export const HEADER_LENGTH = 32;
export const TAG_LENGTH = 16;

const MAGIC = 'OTD1';
const CHUNK_SIZE_OFFSET = 4;
const PLAINTEXT_LENGTH_OFFSET = 8;
const MAX_CHUNK_SIZE = 4 * 1024 * 1024;
const FILE_KEY_INFO = 'otodana-file-key';
const FILE_KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const NONCE_CHUNK_INDEX_OFFSET = 7;
const NONCE_LAST_CHUNK_OFFSET = 11;

/** The container is truncated, altered, or encrypted for another key. */
export class ContainerFormatError extends Error {
  override name = 'ContainerFormatError';
}

interface ContainerLayout {
  chunkSize: number;
  chunkCount: number;
  plaintextLength: number;
}

/** Validates the header, and that the container has exactly the length that the header implies. */
export function parseContainerHeader(header: Uint8Array, containerLength: number): ContainerLayout {
  if (header.length !== HEADER_LENGTH) {
    throw new ContainerFormatError(`header length ${header.length} is not ${HEADER_LENGTH}`);
  }
  const magic = String.fromCharCode(...header.subarray(0, MAGIC.length));
  if (magic !== MAGIC) {
    throw new ContainerFormatError(`magic ${JSON.stringify(magic)} is not "${MAGIC}"`);
  }

  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const chunkSize = view.getUint32(CHUNK_SIZE_OFFSET);
  if (chunkSize === 0 || chunkSize > MAX_CHUNK_SIZE) {
    throw new ContainerFormatError(`chunkSize ${chunkSize} is outside 1 to ${MAX_CHUNK_SIZE}`);
  }

  const plaintextLength = Number(view.getBigUint64(PLAINTEXT_LENGTH_OFFSET));
  // Without a record, nothing would authenticate the header.
  const chunkCount = Math.max(1, Math.ceil(plaintextLength / chunkSize));
  const expectedLength = HEADER_LENGTH + plaintextLength + chunkCount * TAG_LENGTH;
  if (containerLength !== expectedLength) {
    throw new ContainerFormatError(`containerLength ${containerLength} is not ${expectedLength}`);
  }
  return { chunkSize, chunkCount, plaintextLength };
}

export function getChunkLength(layout: ContainerLayout, chunkIndex: number): number {
  return Math.min(layout.chunkSize, layout.plaintextLength - chunkIndex * layout.chunkSize);
}

export function deriveFileKey(deviceKey: Uint8Array, header: Uint8Array): Uint8Array {
  return hkdf(sha256, deviceKey, header, utf8ToBytes(FILE_KEY_INFO), FILE_KEY_LENGTH);
}

export function buildChunkNonce(layout: ContainerLayout, chunkIndex: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(NONCE_LENGTH));
  view.setUint32(NONCE_CHUNK_INDEX_OFFSET, chunkIndex);
  view.setUint8(NONCE_LAST_CHUNK_OFFSET, chunkIndex === layout.chunkCount - 1 ? 1 : 0);
  return new Uint8Array(view.buffer);
}
