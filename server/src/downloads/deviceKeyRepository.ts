import { randomBytes } from 'node:crypto';
import type { MemberDevice } from '../auth/authRepository.ts';
import type { Database } from '../database/database.ts';
import { NotFoundError } from '../http/problem.ts';

const DEVICE_KEY_LENGTH = 32;

/** An existing key is never replaced: the files on the device are encrypted with it. */
export async function createDeviceKeyIfMissing(
  database: Database,
  { memberId, deviceId }: MemberDevice,
): Promise<void> {
  await database
    .insertInto('deviceKeys')
    .values({ memberId, deviceId, deviceKey: randomBytes(DEVICE_KEY_LENGTH) })
    .onDuplicateKeyUpdate({ deviceId })
    .execute();
}

export async function getDeviceKey(
  database: Database,
  { memberId, deviceId }: MemberDevice,
): Promise<Buffer> {
  const { deviceKey } = await database
    .selectFrom('deviceKeys')
    .select('deviceKey')
    .where('memberId', '=', memberId)
    .where('deviceId', '=', deviceId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Device', deviceId));
  return deviceKey;
}
