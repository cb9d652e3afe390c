import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const SECRET_BYTE_LENGTH = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_LENGTH).toString('base64url');
}

/** For random secrets only; passwords use Argon2id. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** Compares in constant time. Hashing first gives both operands the same length. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hashSecret(actual), hashSecret(expected));
}
