import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';

const environment = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'mysql://user@database.test/otodana',
  MEDIA_DIRECTORY: 'media',
};

test.each(Object.keys(environment))('requires %s', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});

test.each([
  ['ADMIN_API_KEY', 'short'],
  ['URL_SIGNING_SECRET', ''],
  ['DATABASE_URL', 'mysql://user@database.test'],
  ['DATABASE_URL', 'postgres://user@database.test/otodana'],
  ['PORT', 'http'],
  ['STORE_URL', 'ftp://store.test'],
  ['AUTH_REDIRECT_URIS', 'callback'],
  ['CORS_ALLOWED_ORIGINS', '*'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
});

test('defaults to loopback, no trusted proxy and no cross-origin access', () => {
  expect(parseConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 0,
    corsAllowedOrigins: [],
  });
});

test('removes a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({ ...environment, PUBLIC_URL: 'https://store.test/api/' });

  expect(config.publicUrl).toBe('https://store.test/api');
});

test.each([
  ['1', 1],
  ['loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...environment, TRUST_PROXY: value }).trustProxy).toEqual(expected);
});
