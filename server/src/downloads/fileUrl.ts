import { createHmac } from 'node:crypto';
import type { MemberDevice } from '../auth/authRepository.ts';
import { areSecretsEqual } from '../auth/secrets.ts';
import type { Config } from '../config.ts';
import { ProblemError } from '../http/problem.ts';

interface FileClaims extends MemberDevice {
  /** Identifies one upload, so a resumed transfer never continues with a replacement's bytes. */
  digest: string;
  expiresAtMs: number;
}

function signClaims(
  config: Config,
  { digest, memberId, deviceId, expiresAtMs }: FileClaims,
): string {
  return createHmac('sha256', config.urlSigningSecret)
    .update(JSON.stringify([digest, memberId, deviceId, expiresAtMs]))
    .digest('base64url');
}

export function createFileUrl(config: Config, claims: FileClaims): string {
  const query = new URLSearchParams({
    memberId: claims.memberId,
    deviceId: claims.deviceId,
    expiresAtMs: String(claims.expiresAtMs),
    signature: signClaims(config, claims),
  });
  return `${config.publicUrl}/files/${claims.digest}?${query}`;
}

export function verifyFileClaims(config: Config, claims: FileClaims, signature: string): void {
  if (!areSecretsEqual(signature, signClaims(config, claims))) {
    throw new ProblemError('invalid_signature', 'signature does not match the URL');
  }
  if (claims.expiresAtMs <= Date.now()) {
    throw new ProblemError('url_expired', `expiresAtMs ${claims.expiresAtMs} is in the past`);
  }
}
