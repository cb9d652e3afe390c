import { expect } from 'vitest';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { putMember } from './support/adminRequests.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { test as baseTest } from './support/fixtures.ts';
import { createMemberClient, refreshTokens, signIn, submitSignInForm } from './support/signIn.ts';

const test = baseTest
  .extend('proxy', ({ database }) => startDatabaseProxy(database.url))
  .extend('proxiedServer', async ({ proxy, startInstance }) => {
    const server = await startInstance({ DATABASE_URL: proxy.url });
    await putMember(server);
    return server;
  });

test('migrating twice applies nothing', async ({ database }) => {
  expect(await migrateDatabase(database.url)).toEqual([]);
});

test('answers 503 when no connection to MySQL can be opened', async ({
  startInstance,
  mediaDirectory,
}) => {
  const server = await startInstance({
    DATABASE_URL: `mysql://localhost/otodana?socketPath=${mediaDirectory}/missing.sock`,
  });

  await server.guest.get('/health').expect(503);
});

test.for(['/health', '/account', '/purchases'])(
  '%s answers 503 during a MySQL restart, then recovers',
  async (path, { proxy, proxiedServer }) => {
    const member = await createMemberClient(proxiedServer);

    proxy.stop();
    await member.get(path).expect(503).expect('Retry-After', '5');
    proxy.restart();

    await member.get(path).expect(200);
  },
);

test('sign-in answers 503 during a MySQL restart, then recovers', async ({
  proxy,
  proxiedServer,
}) => {
  proxy.stop();
  await submitSignInForm(proxiedServer)
    .expect(503)
    .expect('Content-Type', /html/)
    .expect(/Sign-in failed, try again/);
  proxy.restart();

  await submitSignInForm(proxiedServer).expect(303);
});

test('a refresh token survives a MySQL restart', async ({ proxy, proxiedServer }) => {
  const { refreshToken } = await signIn(proxiedServer);

  proxy.stop();
  await refreshTokens(proxiedServer, refreshToken).expect(503);
  proxy.restart();

  await refreshTokens(proxiedServer, refreshToken).expect(200);
});

test.for([
  ['members', (server) => server.admin.put('/admin/members/member-1/carryover/device-1')],
  ['sign_in_attempts', submitSignInForm],
] as const)(
  'a connection lost inside a transaction on %s gives 503',
  async ([table, sendRequest], { proxy, proxiedServer, database }) => {
    await database.query(`LOCK TABLES ${table} WRITE`);
    const status = sendRequest(proxiedServer).then((response) => response.status);
    await expect.poll(database.listBlockedQueries).toHaveLength(1);

    proxy.stop();
    await database.query('UNLOCK TABLES');

    expect(await status).toBe(503);
  },
);
