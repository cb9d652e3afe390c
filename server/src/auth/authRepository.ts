import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Tables } from '../database/tables.ts';

export interface MemberDevice {
  memberId: string;
  deviceId: string;
}

export async function insertAuthorizationCode(
  database: Database,
  authorizationCode: Tables['authorizationCodes'],
): Promise<void> {
  await database.insertInto('authorizationCodes').values(authorizationCode).execute();
}

/** Of concurrent callers, only the one whose DELETE removes the row receives the code. */
export async function consumeAuthorizationCode(database: Database, codeHash: Buffer) {
  const authorizationCode = await database
    .selectFrom('authorizationCodes')
    .select(['memberId', 'codeChallenge'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  const { numDeletedRows } = await database
    .deleteFrom('authorizationCodes')
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows === 1n ? authorizationCode : undefined;
}

export async function insertSession(
  database: Database,
  session: Insertable<Tables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSessionByAccessToken(
  database: Database,
  accessTokenHash: Buffer,
): Promise<MemberDevice | undefined> {
  return database
    .selectFrom('sessions')
    .select(['memberId', 'deviceId'])
    .where('accessTokenHash', '=', accessTokenHash)
    .where('accessTokenExpiresAt', '>', new Date())
    .executeTakeFirst();
}

export function lockSession(transaction: Database, idHash: Buffer) {
  return transaction
    .selectFrom('sessions')
    .select(['refreshTokenHash', 'previousRefreshTokenHash', 'expiresAt'])
    .where('idHash', '=', idHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSession(
  database: Database,
  idHash: Buffer,
  columns: Updateable<Tables['sessions']>,
): Promise<void> {
  await database.updateTable('sessions').set(columns).where('idHash', '=', idHash).execute();
}

export async function deleteSession(database: Database, idHash: Buffer): Promise<void> {
  await database.deleteFrom('sessions').where('idHash', '=', idHash).execute();
}

export async function deleteMemberCredentials(database: Database, memberId: string): Promise<void> {
  await database.deleteFrom('authorizationCodes').where('memberId', '=', memberId).execute();
  await database.deleteFrom('sessions').where('memberId', '=', memberId).execute();
}

export async function deleteExpiredCredentials(database: Database): Promise<void> {
  await database.deleteFrom('authorizationCodes').where('expiresAt', '<', new Date()).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<', new Date()).execute();
}
