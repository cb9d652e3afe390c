import { describe, expect } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { routes } from '../src/routes.ts';
import { BROWSER_ORIGIN, TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { grantFile } from './support/grantFile.ts';
import {
  CODE_VERIFIER,
  exchangeCode,
  PASSWORD,
  refreshTokens,
  requestAuthorizationCode,
} from './support/signIn.ts';
import type { Client } from './support/testServer.ts';

const adminRoutes = routes.filter(({ path }) => path.startsWith('/admin/'));
const memberRoutes = routes.filter(
  ({ path }) => !/^\/(admin|auth|files|images|health)\b/.test(path),
);

function callRoute(client: Client, { method, path }: (typeof routes)[number]) {
  return client[method](path.replaceAll(/\{\w+\}/g, 'id')).send({});
}

describe('authentication', () => {
  test.for(memberRoutes)(
    '$method $path requires an access token',
    async (route, { startInstance }) => {
      const { guest, admin } = await startInstance();

      await callRoute(guest, route).expect(401).expect('WWW-Authenticate', 'Bearer');
      await callRoute(admin, route).expect(401);
    },
  );

  test.for(adminRoutes)(
    '$method $path requires the admin key',
    async (route, { server, member }) => {
      await callRoute(server.guest, route).expect(401);
      await callRoute(member, route).expect(401);
    },
  );
});

describe('CORS', () => {
  test.for([
    [BROWSER_ORIGIN, BROWSER_ORIGIN],
    ['https://unlisted.test', undefined],
  ] as const)(
    'answers origin %s with allowed origin %s',
    async ([origin, expectedOrigin], { startInstance }) => {
      const server = await startInstance({ CORS_ALLOWED_ORIGINS: BROWSER_ORIGIN });

      const { headers } = await server.guest.options('/purchases').set('Origin', origin);

      expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
    },
  );

  test('exposes ETag and Content-Range', async ({ member }) => {
    await member.get('/purchases').expect('Access-Control-Expose-Headers', /ETag,Content-Range/);
  });
});

describe('the log', () => {
  test('holds no token, signature, key or password after a sign-in and a download', async ({
    server,
  }) => {
    const code = await requestAuthorizationCode(server);
    const { body: tokens } = await exchangeCode(server, code);
    const file = await grantFile(server, server.createClient(tokens.accessToken));
    await server.guest.get(file.path).expect(200);
    await refreshTokens(server, tokens.refreshToken).expect(200);
    await server.guest
      .post('/auth/token/refresh')
      .type('json')
      .send(`{"refreshToken": ${tokens.refreshToken}`)
      .expect(400);
    await server.stop();

    const log = server.logLines.join('');
    const secrets = [
      PASSWORD,
      CODE_VERIFIER,
      TEST_ENVIRONMENT.ADMIN_API_KEY,
      code,
      tokens.accessToken,
      tokens.refreshToken,
      file.deviceKey.toString('base64'),
      new URL(file.path, server.url).searchParams.get('signature'),
    ];
    expect(log).toContain('"path":"/files/');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  test("omits a MySQL error's statement, which holds its values", () => {
    const logLines: string[] = [];
    const logger = createLogger('info', { write: (line) => logLines.push(line) });

    logger.error({ err: Object.assign(new Error('Table is full'), { sql: 'INSERT ...' }) });

    expect(JSON.parse(logLines[0]).err).toEqual({
      type: 'Error',
      message: 'Table is full',
      stack: expect.any(String),
    });
  });
});
