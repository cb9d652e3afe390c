import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const SOURCE_PREFIX = 'device:';
const PHONE_HASH_LENGTH = 8;

/**
 * Android's MediaStore ids are row numbers, which name other songs on a phone that restores a
 * backup, so there the prefix identifies the phone. The ids of iOS are random.
 */
export function getDeviceTrackIdPrefix(systemDeviceId: string | undefined): string {
  if (!systemDeviceId) return SOURCE_PREFIX;
  const phoneHash = bytesToHex(sha256(utf8ToBytes(systemDeviceId))).slice(0, PHONE_HASH_LENGTH);
  return `${SOURCE_PREFIX}${phoneHash}-`;
}

export function isDeviceTrackId(trackId: string): boolean {
  return trackId.startsWith(SOURCE_PREFIX);
}
