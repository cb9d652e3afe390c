import { createDecipheriv } from 'node:crypto';

import { TAG_LENGTH } from '@/core/container/containerFormat';
import type { ChunkDecryptor } from '@/platform/chunkDecryptor';

/** Real AES-GCM. */
export const nodeChunkDecryptor: ChunkDecryptor = {
  async importKey(fileKey, additionalData) {
    return async (nonce, record) => {
      const decipher = createDecipheriv('aes-256-gcm', fileKey, nonce)
        .setAAD(additionalData)
        .setAuthTag(record.subarray(-TAG_LENGTH));
      const chunk = decipher.update(record.subarray(0, -TAG_LENGTH));
      decipher.final();
      return chunk;
    };
  },
};

/** Each result has the surplus bytes that Android adds below API 29. */
export const paddingChunkDecryptor: ChunkDecryptor = {
  async importKey(fileKey, additionalData) {
    const decryptRecord = await nodeChunkDecryptor.importKey(fileKey, additionalData);
    return async (nonce, record) =>
      Buffer.concat([await decryptRecord(nonce, record), Buffer.alloc(TAG_LENGTH)]);
  },
};
