import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.ts';
import { isDuplicateKeyError } from '../database/databaseErrors.ts';
import { NotFoundError } from '../http/problem.ts';

interface MemberColumns {
  email: string;
  displayName: string;
  clubMember: boolean;
  /** Undefined keeps the stored hash. */
  passwordHash: string | undefined;
}

export function findMember(database: Database, memberId: string) {
  return database
    .selectFrom('members')
    .selectAll()
    .where('memberId', '=', memberId)
    .executeTakeFirst();
}

export function findMemberByEmail(database: Database, email: string) {
  return database
    .selectFrom('members')
    .select(['memberId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function getMember(database: Database, memberId: string) {
  const member = await findMember(database, memberId);
  if (!member) throw new NotFoundError('Member', memberId);
  return member;
}

/** Returns false, and changes nothing, when another member has the email. */
export async function upsertMember(
  database: Database,
  memberId: string,
  columns: MemberColumns,
): Promise<boolean> {
  // The duplicate-key clause is a no-op because it also fires on another member's email.
  await database
    .insertInto('members')
    .values({ memberId, accountId: randomUUID(), ...columns })
    .onDuplicateKeyUpdate((builder) => ({ revision: builder.ref('revision') }))
    .execute();
  try {
    const { numUpdatedRows } = await database
      .updateTable('members')
      .set(columns)
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    return numUpdatedRows === 1n;
  } catch (error) {
    if (isDuplicateKeyError(error)) return false;
    throw error;
  }
}

/**
 * Runs `update` in a transaction that increments the member's revision, a part of the purchases
 * ETag. The increment must be the first statement: it locks the member's row before MySQL takes the
 * transaction's snapshot, so `update` reads everything that the previous lock holder committed.
 */
export function updateMemberData(
  database: Database,
  memberId: string,
  update: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('members')
      .set((builder) => ({ revision: builder('revision', '+', 1) }))
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new NotFoundError('Member', memberId);
    await update(transaction);
  });
}
