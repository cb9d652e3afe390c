import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { PlatformAdapters } from '@/platform/platformAdapters';

import { createKeystore } from './createKeystore';

const RANDOM_DEVICE_ID_BYTES = 16;

/** Returns an id that survives sign-out and reinstall, so neither uses a second carry-over slot. */
export async function resolveDeviceId(platform: PlatformAdapters): Promise<string> {
  if (platform.systemDeviceId) return bytesToHex(sha256(utf8ToBytes(platform.systemDeviceId)));

  const keystore = createKeystore(platform.secureStore);
  const storedDeviceId = await keystore.deviceId.read();
  if (storedDeviceId) return storedDeviceId;

  const deviceId = bytesToHex(await platform.getRandomBytes(RANDOM_DEVICE_ID_BYTES));
  await keystore.deviceId.write(deviceId);
  return deviceId;
}
