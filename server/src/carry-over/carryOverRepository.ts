import type { MemberDevice } from '../auth/authRepository.ts';
import type { Database } from '../database/database.ts';
import { ProblemError } from '../http/problem.ts';
import { updateMemberData } from '../members/memberRepository.ts';
import { CARRY_OVER_LIMIT_MESSAGE, CARRY_OVER_SLOT_LIMIT } from './carryOverLimit.ts';

export function listRegistrations(database: Database, memberId: string) {
  return database
    .selectFrom('carryOverRegistrations')
    .select(['deviceId', 'registeredAt'])
    .where('memberId', '=', memberId)
    .orderBy('registeredAt')
    .execute();
}

export async function getRegistrationStatus(
  database: Database,
  { memberId, deviceId }: MemberDevice,
) {
  const registrations = await listRegistrations(database, memberId);
  return {
    usedSlotCount: registrations.length,
    deviceRegistered: registrations.some((registration) => registration.deviceId === deviceId),
  };
}

export function registerDevice(database: Database, device: MemberDevice): Promise<void> {
  return updateMemberData(database, device.memberId, async (transaction) => {
    const { usedSlotCount, deviceRegistered } = await getRegistrationStatus(transaction, device);
    if (deviceRegistered) return;
    if (usedSlotCount >= CARRY_OVER_SLOT_LIMIT) {
      throw new ProblemError('carry_over_limit_reached', CARRY_OVER_LIMIT_MESSAGE);
    }
    await transaction
      .insertInto('carryOverRegistrations')
      .values({ ...device, registeredAt: new Date() })
      .execute();
  });
}

export function unregisterDevice(
  database: Database,
  { memberId, deviceId }: MemberDevice,
): Promise<void> {
  return updateMemberData(database, memberId, (transaction) =>
    transaction
      .deleteFrom('carryOverRegistrations')
      .where('memberId', '=', memberId)
      .where('deviceId', '=', deviceId)
      .execute(),
  );
}
