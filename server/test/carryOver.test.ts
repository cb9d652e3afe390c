import { expect } from 'vitest';
import {
  putMember,
  putProduct,
  putPurchase,
  putPurchasedProduct,
  putRegistration,
} from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { createMemberClient, signIn } from './support/signIn.ts';
import type { Client } from './support/testServer.ts';

function registerDevice(member: Client, deviceId = 'device-1') {
  return member.post('/carryover/register').send({ deviceId });
}

test('lists only the purchases that can be carried over', async ({ server, member }) => {
  await putPurchasedProduct(server, { type: 'single' }, { purchaseChannel: 'featurePhone' });
  await putProduct(server, { id: 'product-2', type: 'shortRingtoneSong' });
  await putPurchase(server, { id: 'product-2', purchaseChannel: 'featurePhone' });
  await putProduct(server, { id: 'product-3', type: 'single' });
  await putPurchase(server, { id: 'product-3', purchaseChannel: 'pc' });

  const { body } = await member.get('/carryover');

  expect(body).toMatchObject({ products: [{ id: 'product-1' }], tracks: [{ id: 'track-1' }] });
});

test('registers a device in a free slot', async ({ member }) => {
  const { body } = await registerDevice(member).expect(200);

  expect(body).toMatchObject({ usedSlotCount: 1, slotLimit: 2, deviceRegistered: true });
});

test('uses one slot for concurrent registrations of one device', async ({ member }) => {
  await Promise.all(Array.from({ length: 10 }, () => registerDevice(member).expect(200)));

  const { body } = await member.get('/carryover');

  expect(body.usedSlotCount).toBe(1);
});

test('accepts a registered device again when both slots are used', async ({ server, member }) => {
  await putRegistration(server, 'device-1');
  await putRegistration(server, 'device-2');

  await registerDevice(member).expect(200);
});

test('refuses a third device', async ({ server, member }) => {
  await putRegistration(server, 'device-2');
  await putRegistration(server, 'device-3');

  const { body } = await registerDevice(member).expect(409);

  expect(body.detail).toBe('This service is already used on 2 phones');
});

test('uses no slot for a refused device', async ({ server, member }) => {
  await putRegistration(server, 'device-2');
  await putRegistration(server, 'device-3');
  await registerDevice(member);

  const { body } = await member.get('/carryover');

  expect(body).toMatchObject({ usedSlotCount: 2, deviceRegistered: false });
});

test('applies the limit to imported registrations', async ({ server }) => {
  await putRegistration(server, 'device-1');
  await putRegistration(server, 'device-2');

  await server.admin.put('/admin/members/member-1/carryover/device-3').expect(409);
});

test('reuses a slot that the store has freed', async ({ server, member }) => {
  await putRegistration(server, 'device-2');
  await putRegistration(server, 'device-3');

  await server.admin.delete('/admin/members/member-1/carryover/device-3').expect(204);

  await registerDevice(member).expect(200);
});

test('counts slots for each member separately', async ({ server }) => {
  await putRegistration(server, 'device-1');
  await putMember(server, { id: 'member-2' });
  const otherMember = await createMemberClient(server, { memberId: 'member-2' });

  const { body } = await otherMember.get('/carryover');

  expect(body).toMatchObject({ usedSlotCount: 0, deviceRegistered: false });
});

test("refuses a deviceId other than the token's", async ({ member }) => {
  const { body } = await registerDevice(member, 'device-2');

  expect(body).toMatchObject({ status: 403, code: 'device_mismatch' });
});

test('admits exactly 2 of 50 concurrent devices across two instances', async ({
  server,
  startInstance,
  database,
}) => {
  const instances = [server, await startInstance()];
  const devices = [];
  for (let index = 0; index < 50; index++) {
    const deviceId = `device-${index}`;
    const { accessToken } = await signIn(server, { deviceId });
    devices.push({ deviceId, client: instances[index % 2].createClient(accessToken) });
  }

  const responses = await Promise.all(
    devices.map(({ client, deviceId }) => registerDevice(client, deviceId)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([
    200,
    200,
    ...Array(48).fill(409),
  ]);
  expect(await database.query('SELECT * FROM carry_over_registrations')).toHaveLength(2);
});
