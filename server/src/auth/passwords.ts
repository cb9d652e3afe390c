import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);

  // Takes as long as a verification, so the response time does not reveal an unknown email.
  await hashPassword(password);
  return false;
}
