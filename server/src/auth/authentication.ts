import type { Request } from 'express';
import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import { InvalidFieldError, ProblemError } from '../http/problem.ts';
import { findSessionByAccessToken, type MemberDevice } from './authRepository.ts';
import { areSecretsEqual, hashSecret } from './secrets.ts';

function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) {
    throw new InvalidFieldError('unauthorized', 'headers.authorization', 'Expected a bearer token');
  }
  return token;
}

export async function authenticateMember(
  database: Database,
  request: Request,
): Promise<MemberDevice> {
  const session = await findSessionByAccessToken(database, hashSecret(getBearerToken(request)));
  if (!session) throw new ProblemError('unauthorized', 'The access token is invalid or expired');
  return session;
}

export function authenticateAdmin(config: Config, request: Request): void {
  if (!areSecretsEqual(getBearerToken(request), config.adminApiKey)) {
    throw new ProblemError('unauthorized', 'The bearer token is not ADMIN_API_KEY');
  }
}
