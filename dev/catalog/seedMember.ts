import type { AdminClient } from './adminClient';
import type { TestMember } from './testMembers';

export async function seedMember(adminClient: AdminClient, member: TestMember): Promise<void> {
  const { memberId, email, password, displayName, clubMember } = member;
  await adminClient.putMember(memberId, { email, password, displayName, clubMember });
  for (const { productId, ...purchase } of member.purchases) {
    await adminClient.putPurchase(memberId, productId, purchase);
  }
  for (const deviceId of member.registeredDeviceIds) {
    await adminClient.putCarryOverRegistration(memberId, deviceId);
  }
}
