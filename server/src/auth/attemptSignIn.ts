import type { Database } from '../database/database.ts';
import { isTransientDatabaseError } from '../database/databaseErrors.ts';
import type { RequestContext } from '../http/route.ts';
import { findMemberByEmail } from '../members/memberRepository.ts';
import { verifyPassword } from './passwords.ts';
import type { SignInResult } from './signInLimiter.ts';

async function verifyCredentials(
  database: Database,
  email: string,
  password: string,
): Promise<SignInResult> {
  const member = await findMemberByEmail(database, email);
  const isPasswordValid = await verifyPassword(password, member?.passwordHash);
  return member && isPasswordValid
    ? { status: 'success', memberId: member.memberId }
    : { status: 'invalidCredentials' };
}

/** Returns a database outage as a result, because the member must see the page and not JSON. */
export async function attemptSignIn(
  { database, signInLimiter, request, response }: RequestContext,
  email: string,
  password: string,
): Promise<SignInResult> {
  try {
    return await signInLimiter.runAttempt(email, request.ip ?? '', () =>
      verifyCredentials(database, email, password),
    );
  } catch (error) {
    if (!isTransientDatabaseError(error)) throw error;
    response.log.error({ err: error }, 'Sign-in failed');
    return { status: 'databaseUnavailable' };
  }
}
