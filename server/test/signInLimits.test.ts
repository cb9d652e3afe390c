import { expect } from 'vitest';
import {
  FAILURE_WINDOW_MINUTES,
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from '../src/auth/signInLimiter.ts';
import { putMember } from './support/adminRequests.ts';
import { advanceClock, MINUTE_MS } from './support/clock.ts';
import { test } from './support/fixtures.ts';
import { submitSignInForm } from './support/signIn.ts';
import type { TestServer } from './support/testServer.ts';

async function submitConcurrently(server: TestServer, attemptCount: number, form: object) {
  const attempts = Array.from({ length: attemptCount }, () => submitSignInForm(server, form));
  return (await Promise.all(attempts)).map((response) => response.status);
}

function exhaustAccountLimit(server: TestServer, email = 'member-1@example.test') {
  return submitConcurrently(server, MAX_FAILURES_PER_ACCOUNT, { email, password: 'incorrect' });
}

function exhaustAddressLimit(server: TestServer, forwardedAddress: string) {
  const attempts = Array.from({ length: MAX_FAILURES_PER_ADDRESS }, (_, index) =>
    submitSignInForm(server, { email: `unknown-${index}@example.test` })
      .set('X-Forwarded-For', forwardedAddress)
      .expect(401),
  );
  return Promise.all(attempts);
}

test('refuses the correct password on every instance once the account limit is reached', async ({
  server,
  startInstance,
}) => {
  await exhaustAccountLimit(server);

  const page = await submitSignInForm(await startInstance()).expect(429);

  expect(page.text).toContain('Too many attempts');
});

test('limits an unknown email like a known one', async ({ server }) => {
  await exhaustAccountLimit(server, 'unknown@example.test');

  await submitSignInForm(server, { email: 'unknown@example.test' }).expect(429);
});

test("does not apply one account's limit to another", async ({ server }) => {
  await putMember(server, { id: 'member-2' });
  await exhaustAccountLimit(server);

  await submitSignInForm(server, { email: 'member-2@example.test' }).expect(303);
});

test('accepts sign-in again after the window', async ({ server }) => {
  await exhaustAccountLimit(server);

  advanceClock(FAILURE_WINDOW_MINUTES * MINUTE_MS);

  await submitSignInForm(server).expect(303);
});

test('verifies no more concurrent attempts than the limit', async ({ server }) => {
  const statuses = await submitConcurrently(server, 40, { password: 'incorrect' });

  expect(statuses.filter((status) => status !== 429)).toEqual(
    Array(MAX_FAILURES_PER_ACCOUNT).fill(401),
  );
});

test('does not count successful sign-ins', async ({ server }) => {
  await submitConcurrently(server, MAX_FAILURES_PER_ACCOUNT, {});

  await submitSignInForm(server).expect(303);
});

test('limits an address across accounts, ignoring an untrusted X-Forwarded-For', async ({
  server,
}) => {
  await exhaustAddressLimit(server, '192.0.2.1');

  await submitSignInForm(server).set('X-Forwarded-For', '192.0.2.2').expect(429);
});

test.for([
  ['2001:db8:0:1::2', 429],
  ['2001:db8:0:2::1', 303],
] as const)(
  'answers forwarded address %s with %i once 2001:db8:0:1::/64 reaches its limit',
  async ([address, status], { startInstance }) => {
    const server = await startInstance({ TRUST_PROXY: '1' });
    await putMember(server);
    await exhaustAddressLimit(server, '2001:db8:0:1::1');

    await submitSignInForm(server).set('X-Forwarded-For', address).expect(status);
  },
);
