import { describe, expect, onTestFinished } from 'vitest';
import { deleteExpiredCredentials } from '../src/auth/authRepository.ts';
import { hashSecret } from '../src/auth/secrets.ts';
import { createConnectionPool, createDatabase } from '../src/database/database.ts';
import { advanceClock, DAY_MS, MINUTE_MS } from './support/clock.ts';
import { test } from './support/fixtures.ts';
import { exchangeCode, refreshTokens, requestAuthorizationCode, signIn } from './support/signIn.ts';

describe('an authorization code', () => {
  test('is exchanged once, also by concurrent requests', async ({ server }) => {
    const code = await requestAuthorizationCode(server);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => exchangeCode(server, code)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('expires after 60 seconds', async ({ server }) => {
    const code = await requestAuthorizationCode(server);

    advanceClock(MINUTE_MS);

    await exchangeCode(server, code).expect(401);
  });

  test('requires the matching codeVerifier', async ({ server }) => {
    const code = await requestAuthorizationCode(server);

    await exchangeCode(server, code, { codeVerifier: 'a'.repeat(43) }).expect(401);
  });

  test('is exchanged on another instance for a token that both accept', async ({
    server,
    startInstance,
  }) => {
    const code = await requestAuthorizationCode(server);

    const { body: tokens } = await exchangeCode(await startInstance(), code).expect(200);

    await server.createClient(tokens.accessToken).get('/account').expect(200);
  });
});

describe('an access token', () => {
  test.for([
    [14, 200],
    [15, 401],
  ])('after %i minutes is answered with %i', async ([minuteCount, status], { member }) => {
    advanceClock(minuteCount * MINUTE_MS);

    await member.get('/account').expect(status);
  });

  test('is sent with Cache-Control: no-store', async ({ server }) => {
    const code = await requestAuthorizationCode(server);

    await exchangeCode(server, code).expect(200).expect('Cache-Control', 'no-store');
  });
});

describe('a refresh token', () => {
  test('replaces an expired access token', async ({ server }) => {
    const { refreshToken } = await signIn(server);
    advanceClock(DAY_MS);

    const { body: tokens } = await refreshTokens(server, refreshToken).expect(200);

    await server.createClient(tokens.accessToken).get('/account').expect(200);
  });

  test('can be presented again after lost responses', async ({ server }) => {
    const { refreshToken } = await signIn(server);
    await refreshTokens(server, refreshToken);
    await refreshTokens(server, refreshToken);

    const { body: tokens } = await refreshTokens(server, refreshToken).expect(200);

    await refreshTokens(server, tokens.refreshToken).expect(200);
  });

  test('older than the previous one revokes the session', async ({ server }) => {
    const firstTokens = await signIn(server);
    const { body: secondTokens } = await refreshTokens(server, firstTokens.refreshToken);
    const { body: thirdTokens } = await refreshTokens(server, secondTokens.refreshToken);

    await refreshTokens(server, firstTokens.refreshToken).expect(401);

    await refreshTokens(server, thirdTokens.refreshToken).expect(401);
  });

  test('expires after 180 idle days', async ({ server }) => {
    const { refreshToken } = await signIn(server);

    advanceClock(180 * DAY_MS);

    await refreshTokens(server, refreshToken).expect(401);
  });

  test('restarts the idle period when used', async ({ server }) => {
    const { refreshToken } = await signIn(server);
    advanceClock(179 * DAY_MS);
    const { body: tokens } = await refreshTokens(server, refreshToken);

    advanceClock(179 * DAY_MS);

    await refreshTokens(server, tokens.refreshToken).expect(200);
  });
});

describe('revocation', () => {
  test('invalidates both tokens', async ({ server }) => {
    const { accessToken, refreshToken } = await signIn(server);

    await server.guest.post('/auth/token/revoke').send({ refreshToken }).expect(204);

    await server.createClient(accessToken).get('/account').expect(401);
    await refreshTokens(server, refreshToken).expect(401);
  });

  test("keeps the member's other sessions", async ({ server, member }) => {
    const { refreshToken } = await signIn(server, { deviceId: 'device-2' });

    await server.guest.post('/auth/token/revoke').send({ refreshToken }).expect(204);

    await member.get('/account').expect(200);
  });
});

test('tokens are stored as hashes', async ({ server, database }) => {
  const { accessToken, refreshToken } = await signIn(server);

  expect(await database.query('SELECT * FROM sessions')).toMatchObject([
    { access_token_hash: hashSecret(accessToken), refresh_token_hash: hashSecret(refreshToken) },
  ]);
});

test('cleanup deletes expired sessions only', async ({ server, database }) => {
  const serverDatabase = createDatabase(createConnectionPool(database.url));
  onTestFinished(() => serverDatabase.destroy());
  await signIn(server, { deviceId: 'expired' });
  advanceClock(181 * DAY_MS);
  await signIn(server, { deviceId: 'active' });

  await deleteExpiredCredentials(serverDatabase);

  expect(await database.query('SELECT device_id FROM sessions')).toEqual([{ device_id: 'active' }]);
});
