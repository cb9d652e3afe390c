import { describe, expect } from 'vitest';
import {
  buildMember,
  buildPurchase,
  putMember,
  putProduct,
  putPurchase,
  putRegistration,
} from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import {
  createMemberClient,
  exchangeCode,
  refreshTokens,
  requestAuthorizationCode,
  signIn,
  submitSignInForm,
} from './support/signIn.ts';
import type { Client, TestServer } from './support/testServer.ts';

async function getDeviceKey(member: Client) {
  const response = await member.get('/account/device-key').expect(200);
  return Buffer.from(response.body.deviceKey, 'base64');
}

test("returns the member's account", async ({ member }) => {
  const response = await member.get('/account');

  expect(response.body).toEqual({
    id: expect.any(String),
    memberId: 'member-1',
    displayName: 'Haruka Mizuno',
    clubMember: true,
  });
});

test('reads a member back with purchases and registrations, without the password', async ({
  server,
}) => {
  await putProduct(server);
  await putPurchase(server);
  await putRegistration(server, 'device-1');

  const response = await server.admin.get('/admin/members/member-1');

  expect(response.body).toEqual({
    ...buildMember({ password: undefined }),
    id: expect.any(String),
    memberId: 'member-1',
    purchases: [buildPurchase({ productId: 'product-1' })],
    registrations: [{ deviceId: 'device-1', registeredAt: expect.any(String) }],
  });
});

test('stores the password as an Argon2id hash', async ({ server, database }) => {
  await putMember(server, { password: 'another-password' });

  const [row] = await database.query('SELECT password_hash FROM members');

  expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
});

test('revokes the tokens when the password changes', async ({ server }) => {
  const { accessToken, refreshToken } = await signIn(server);

  await putMember(server, { password: 'another-password' });

  await server.createClient(accessToken).get('/account').expect(401);
  await refreshTokens(server, refreshToken).expect(401);
});

test('revokes an unused authorization code when the password changes', async ({ server }) => {
  const code = await requestAuthorizationCode(server);

  await putMember(server, { password: 'another-password' });

  await exchangeCode(server, code).expect(401);
});

test('keeps the tokens and the account id when the same member is put again', async ({
  server,
  member,
}) => {
  const { body: account } = await member.get('/account');

  await putMember(server);

  await member.get('/account').expect(200, account);
});

test('keeps the password when it is omitted', async ({ server }) => {
  await putMember(server, { email: 'renamed@example.test', password: undefined });

  await submitSignInForm(server, { email: 'renamed@example.test' }).expect(303);
});

describe.for(['member-2', 'new-member'])("putting %s with another member's email", (memberId) => {
  async function putDuplicateEmail(server: TestServer) {
    await putMember(server, { id: 'member-2' });
    return server.admin
      .put(`/admin/members/${memberId}`)
      .send(buildMember({ email: 'MEMBER-1@example.test', displayName: 'Someone else' }));
  }

  test('is refused', async ({ server }) => {
    const { body } = await putDuplicateEmail(server);

    expect(body).toMatchObject({ status: 409, code: 'email_in_use' });
  });

  test('leaves the other member unchanged', async ({ server, member }) => {
    const { body: account } = await member.get('/account');

    await putDuplicateEmail(server);

    await member.get('/account').expect(200, account);
  });
});

test('creates many members concurrently', async ({ server, database }) => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => putMember(server, { id: `imported-${index}` })),
  );

  expect(
    await database.query("SELECT 1 FROM members WHERE member_id LIKE 'imported-%'"),
  ).toHaveLength(30);
});

test('returns a 32-byte device key', async ({ member }) => {
  expect(await getDeviceKey(member)).toHaveLength(32);
});

test('sends the device key with Cache-Control: no-store', async ({ member }) => {
  await member.get('/account/device-key').expect(200).expect('Cache-Control', 'no-store');
});

test('returns the same device key after another sign-in', async ({ server, member }) => {
  const deviceKey = await getDeviceKey(member);

  expect(await getDeviceKey(await createMemberClient(server))).toEqual(deviceKey);
});

test.for([{ deviceId: 'device-2' }, { deviceId: 'DEVICE-1' }, { memberId: 'member-2' }])(
  'returns a different device key for %o',
  async (device, { server, member }) => {
    await putMember(server, { id: 'member-2' });
    const otherClient = await createMemberClient(server, device);

    expect(await getDeviceKey(otherClient)).not.toEqual(await getDeviceKey(member));
  },
);
