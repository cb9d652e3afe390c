import { AESEncryptionKey, AESSealedData, aesDecryptAsync } from 'expo-crypto';

import { TAG_LENGTH } from '@/core/container/containerFormat';
import type { ChunkDecryptor } from '@/platform/chunkDecryptor';

export const chunkDecryptor: ChunkDecryptor = {
  async importKey(fileKey, additionalData) {
    const key = await AESEncryptionKey.import(fileKey);
    return (nonce, record) =>
      aesDecryptAsync(AESSealedData.fromParts(nonce, record, TAG_LENGTH), key, { additionalData });
  },
};
