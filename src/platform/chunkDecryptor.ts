/**
 * Decrypts one AES-256-GCM record (ciphertext, then tag) and rejects if the tag does not match.
 * It also rejects for other faults, such as a lack of memory, with the same error code.
 * Below Android API 29 the result has 16 surplus bytes at its end.
 */
export type DecryptRecord = (nonce: Uint8Array, record: Uint8Array) => Promise<Uint8Array>;

export interface ChunkDecryptor {
  importKey(fileKey: Uint8Array, additionalData: Uint8Array): Promise<DecryptRecord>;
}
