import { createCipheriv, createHash, createHmac, hkdfSync } from 'node:crypto';

export const HEADER_LENGTH = 32;
export const TAG_LENGTH = 16;
export const CHUNK_SIZE = 512 * 1024;

const MAGIC = 'OTD1';
const CHUNK_SIZE_OFFSET = 4;
const PLAINTEXT_LENGTH_OFFSET = 8;
const SALT_OFFSET = 16;
const SALT_LENGTH = 16;
const FILE_KEY_INFO = 'otodana-file-key';
const FILE_KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const NONCE_CHUNK_INDEX_OFFSET = 7;
const NONCE_LAST_CHUNK_OFFSET = 11;

interface ContainerOptions {
  deviceKey: Uint8Array;
  /** SHA-256 of the plaintext. It gives each plaintext its own key, so no nonce is reused. */
  plaintextDigest: Uint8Array;
  plaintextLength: number;
  chunkSize?: number;
}

/** Everything needed to encrypt any record of one container. */
export interface Container {
  header: Buffer;
  fileKey: Buffer;
  plaintextLength: number;
  chunkSize: number;
}

export function getContainerLength(plaintextLength: number): number {
  return HEADER_LENGTH + plaintextLength + Math.ceil(plaintextLength / CHUNK_SIZE) * TAG_LENGTH;
}

export function createContainer(options: ContainerOptions): Container {
  const { deviceKey, plaintextDigest, plaintextLength, chunkSize = CHUNK_SIZE } = options;
  const salt = createHmac('sha256', deviceKey).update(plaintextDigest).digest();

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write(MAGIC, 'ascii');
  header.writeUInt32BE(chunkSize, CHUNK_SIZE_OFFSET);
  header.writeBigUInt64BE(BigInt(plaintextLength), PLAINTEXT_LENGTH_OFFSET);
  salt.copy(header, SALT_OFFSET, 0, SALT_LENGTH);

  const fileKey = Buffer.from(
    hkdfSync('sha256', deviceKey, header, FILE_KEY_INFO, FILE_KEY_LENGTH),
  );
  return { header, fileKey, plaintextLength, chunkSize };
}

/** Returns the two parts of the record separately, because concatenating them copies the chunk. */
export function encryptRecord(
  container: Container,
  chunkIndex: number,
  chunk: Uint8Array,
): [ciphertext: Buffer<ArrayBuffer>, tag: Buffer] {
  const isLastChunk = (chunkIndex + 1) * container.chunkSize >= container.plaintextLength;
  const nonce = Buffer.alloc(NONCE_LENGTH);
  nonce.writeUInt32BE(chunkIndex, NONCE_CHUNK_INDEX_OFFSET);
  nonce.writeUInt8(isLastChunk ? 1 : 0, NONCE_LAST_CHUNK_OFFSET);

  const cipher = createCipheriv('aes-256-gcm', container.fileKey, nonce).setAAD(container.header);
  const ciphertext = cipher.update(chunk);
  cipher.final();
  return [ciphertext, cipher.getAuthTag()];
}

/** Encrypts a plaintext that fits in memory into a whole container. */
export function encryptContainer(
  deviceKey: Uint8Array,
  plaintext: Uint8Array,
  chunkSize = CHUNK_SIZE,
): Buffer {
  const container = createContainer({
    deviceKey,
    plaintextDigest: createHash('sha256').update(plaintext).digest(),
    plaintextLength: plaintext.length,
    chunkSize,
  });
  const parts = [container.header];
  for (let offset = 0; offset < plaintext.length; offset += chunkSize) {
    const chunk = plaintext.subarray(offset, offset + chunkSize);
    parts.push(...encryptRecord(container, offset / chunkSize, chunk));
  }
  return Buffer.concat(parts);
}
