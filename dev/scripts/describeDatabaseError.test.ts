import { describeDatabaseError } from './describeDatabaseError';

const databaseUrl = new URL('mysql://root:secret-password@127.0.0.1:3307/otodana');

function describeErrorCode(code) {
  return describeDatabaseError({ code, message: 'Driver message' }, databaseUrl).join('\n');
}

test('names the address when MySQL is unreachable', () => {
  expect(describeErrorCode('ECONNREFUSED')).toContain('MySQL is not reachable at 127.0.0.1:3307');
});

test('suggests the fixture server when MySQL is unreachable', () => {
  expect(describeErrorCode('ECONNREFUSED')).toContain('npm run dev:fixtures');
});

test.each([
  'ER_ACCESS_DENIED_ERROR',
  'ER_DBACCESS_DENIED_ERROR',
  'ER_ACCESS_DENIED_NO_PASSWORD_ERROR',
])('shows how to create a user after %s', (code) => {
  expect(describeErrorCode(code)).toContain('CREATE USER');
});

test('keeps the configured port in the suggested DATABASE_URL', () => {
  expect(describeErrorCode('ER_ACCESS_DENIED_ERROR')).toContain('otodana:otodana@127.0.0.1:3307/');
});

test("shows the driver's message for an unknown code", () => {
  expect(describeErrorCode('ER_CON_COUNT_ERROR')).toContain('Driver message');
});

test.each(['ECONNREFUSED', 'ER_ACCESS_DENIED_ERROR', 'ER_CON_COUNT_ERROR'])(
  'omits the password after %s',
  (code) => {
    expect(describeErrorCode(code)).not.toContain('secret-password');
  },
);
