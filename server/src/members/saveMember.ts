import { deleteMemberCredentials } from '../auth/authRepository.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import type { Database } from '../database/database.ts';
import { ProblemError } from '../http/problem.ts';
import { findMember, upsertMember } from './memberRepository.ts';
import type { MemberInput } from './memberSchemas.ts';

async function hashPasswordIfChanged(
  database: Database,
  memberId: string,
  password: string | undefined,
): Promise<string | undefined> {
  if (password === undefined) return undefined;
  const storedHash = (await findMember(database, memberId))?.passwordHash;
  const isUnchanged = storedHash && (await verifyPassword(password, storedHash));
  return isUnchanged ? undefined : hashPassword(password);
}

export async function saveMember(
  database: Database,
  memberId: string,
  { password, ...profile }: MemberInput,
): Promise<void> {
  const passwordHash = await hashPasswordIfChanged(database, memberId, password);

  await database.transaction().execute(async (transaction) => {
    const isSaved = await upsertMember(transaction, memberId, { ...profile, passwordHash });
    if (!isSaved) {
      throw new ProblemError('email_in_use', `email ${profile.email} belongs to another member`);
    }
    if (passwordHash) await deleteMemberCredentials(transaction, memberId);
  });
}
