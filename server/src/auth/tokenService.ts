import type { Database } from '../database/database.ts';
import { createDeviceKeyIfMissing } from '../downloads/deviceKeyRepository.ts';
import { ProblemError } from '../http/problem.ts';
import {
  consumeAuthorizationCode,
  deleteSession,
  insertAuthorizationCode,
  insertSession,
  lockSession,
  updateSession,
} from './authRepository.ts';
import type { TokenRequest, TokenResponse } from './authSchemas.ts';
import { generateSecret, hashSecret } from './secrets.ts';

const AUTHORIZATION_CODE_LIFETIME_MS = 60_000;
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;

/** A refresh token is `<sessionId>.<secret>`, so a superseded one still identifies its session. */
function getSessionId(refreshToken: string): string {
  const [sessionId = ''] = refreshToken.split('.');
  return sessionId;
}

function generateTokens(sessionId: string) {
  const accessToken = generateSecret();
  const refreshToken = `${sessionId}.${generateSecret()}`;
  const accessTokenExpiresAt = new Date(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
  return {
    tokens: { accessToken, tokenExpiresAt: accessTokenExpiresAt.toISOString(), refreshToken },
    sessionColumns: {
      accessTokenHash: hashSecret(accessToken),
      accessTokenExpiresAt,
      refreshTokenHash: hashSecret(refreshToken),
      expiresAt: new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS),
    },
  };
}

export async function issueAuthorizationCode(
  database: Database,
  memberId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret();
  await insertAuthorizationCode(database, {
    codeHash: hashSecret(code),
    memberId,
    codeChallenge,
    expiresAt: new Date(Date.now() + AUTHORIZATION_CODE_LIFETIME_MS),
  });
  return code;
}

export async function exchangeAuthorizationCode(
  database: Database,
  { code, codeVerifier, deviceId }: TokenRequest,
): Promise<TokenResponse> {
  const authorizationCode = await consumeAuthorizationCode(database, hashSecret(code));
  if (!authorizationCode) {
    throw new ProblemError('invalid_grant', 'code is unknown, expired or already used');
  }
  if (hashSecret(codeVerifier).toString('base64url') !== authorizationCode.codeChallenge) {
    throw new ProblemError('invalid_grant', 'codeVerifier does not match code_challenge');
  }

  const device = { memberId: authorizationCode.memberId, deviceId };
  await createDeviceKeyIfMissing(database, device);

  const sessionId = generateSecret();
  const { tokens, sessionColumns } = generateTokens(sessionId);
  await insertSession(database, { idHash: hashSecret(sessionId), ...device, ...sessionColumns });
  return tokens;
}

/**
 * The presented token stays valid as the previous one, so a client can retry after a lost response.
 * An older token indicates a stolen copy and revokes the session.
 */
export async function rotateTokens(
  database: Database,
  refreshToken: string,
): Promise<TokenResponse> {
  const sessionId = getSessionId(refreshToken);
  const idHash = hashSecret(sessionId);
  const tokenHash = hashSecret(refreshToken);

  // Throwing inside the transaction would roll back the revocation.
  const rotatedTokens = await database.transaction().execute(async (transaction) => {
    const session = await lockSession(transaction, idHash);
    if (!session) return undefined;

    const isRecentToken =
      session.refreshTokenHash.equals(tokenHash) ||
      session.previousRefreshTokenHash?.equals(tokenHash);
    if (!isRecentToken || session.expiresAt <= new Date()) {
      await deleteSession(transaction, idHash);
      return undefined;
    }

    const { tokens, sessionColumns } = generateTokens(sessionId);
    await updateSession(transaction, idHash, {
      ...sessionColumns,
      previousRefreshTokenHash: tokenHash,
    });
    return tokens;
  });
  if (!rotatedTokens) {
    throw new ProblemError('invalid_grant', 'refreshToken is unknown, expired or revoked');
  }
  return rotatedTokens;
}

export function revokeSession(database: Database, refreshToken: string): Promise<void> {
  return deleteSession(database, hashSecret(getSessionId(refreshToken)));
}
