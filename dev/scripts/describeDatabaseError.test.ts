import { describeDatabaseError } from './describeDatabaseError';

const databaseUrl = new URL('mysql://root:secret-password@127.0.0.1:3306/otodana');

function describeErrorCode(code) {
  return describeDatabaseError({ code, message: 'Driver message' }, databaseUrl).join('\n');
}

test('names the address and the fixture mode when MySQL is unreachable', () => {
  const description = describeErrorCode('ECONNREFUSED');

  expect(description).toContain('MySQL is not reachable at 127.0.0.1:3306');
  expect(description).toContain('npm run dev:fixtures');
});

test.each([
  'ER_ACCESS_DENIED_ERROR',
  'ER_DBACCESS_DENIED_ERROR',
  'ER_ACCESS_DENIED_NO_PASSWORD_ERROR',
])('shows how to create a user after %s', (code) => {
  expect(describeErrorCode(code)).toContain('CREATE USER');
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
