import ipaddr from 'ipaddr.js';
import type { Pool } from 'mysql2';
import { RateLimiterMySQL } from 'rate-limiter-flexible';
import { hashSecret } from './secrets.ts';

export const MAX_FAILURES_PER_ACCOUNT = 10;
export const MAX_FAILURES_PER_ADDRESS = 100;
export const FAILURE_WINDOW_MINUTES = 15;

export type SignInResult =
  | { status: 'success'; memberId: string }
  | { status: 'invalidCredentials' | 'rateLimited' | 'databaseUnavailable' };

type SignInAttempt = () => Promise<SignInResult>;

export interface SignInLimiter {
  /** Runs `attempt` unless `email` or `address` has reached its limit of failures. */
  runAttempt(email: string, address: string, attempt: SignInAttempt): Promise<SignInResult>;
}

/** One IPv6 subscriber controls a whole /64 network. */
function getAddressKey(address: string): string {
  const isIpv6 = ipaddr.isValid(address) && ipaddr.process(address).kind() === 'ipv6';
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}

/**
 * Counts the attempt before it runs, so that concurrent attempts cannot exceed the limit, and
 * refunds it unless the credentials were invalid.
 */
async function runWithinLimit(
  limiter: RateLimiterMySQL,
  key: string,
  attempt: SignInAttempt,
): Promise<SignInResult> {
  const hashedKey = hashSecret(key).toString('hex');
  const { consumedPoints } = await limiter.penalty(hashedKey);
  const result: SignInResult =
    consumedPoints > limiter.points ? { status: 'rateLimited' } : await attempt();
  if (result.status !== 'invalidCredentials') await limiter.reward(hashedKey);
  return result;
}

export function createSignInLimiter(pool: Pool, databaseUrl: string): SignInLimiter {
  const createLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterMySQL({
      storeClient: pool,
      storeType: 'pool',
      dbName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
      tableName: 'sign_in_attempts',
      tableCreated: true,
      duration: FAILURE_WINDOW_MINUTES * 60,
      keyPrefix,
      points,
    });
  const addressLimiter = createLimiter('address', MAX_FAILURES_PER_ADDRESS);
  const accountLimiter = createLimiter('account', MAX_FAILURES_PER_ACCOUNT);

  return {
    runAttempt: (email, address, attempt) =>
      runWithinLimit(addressLimiter, getAddressKey(address), () =>
        runWithinLimit(accountLimiter, email, attempt),
      ),
  };
}
