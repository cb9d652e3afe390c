import { randomBytes } from 'node:crypto';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306';
// Deleting from these tables, in this order, cascades to the others.
const ROOT_TABLES = ['members', 'news', 'tracks', 'products', 'artists', 'sign_in_attempts'];

/** Creates a migrated database on the MySQL server of DATABASE_URL, beside the one that it names. */
export async function createTestDatabase() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = '';
  const connection = await createConnection(url.href);

  const name = `otodana_test_${randomBytes(6).toString('hex')}`;
  await connection.query(`CREATE DATABASE ${name}`);
  await connection.query(`USE ${name}`);
  url.pathname = name;
  await migrateDatabase(url.href);

  async function query(statement: string, values: unknown[] = []) {
    const [rows] = await connection.query<RowDataPacket[]>(statement, values);
    return rows;
  }

  return {
    url: url.href,
    query,
    /** Lists the queries that wait for UNLOCK TABLES. */
    listBlockedQueries: () =>
      query('SELECT id FROM information_schema.processlist WHERE db = ? AND state = ?', [
        name,
        'Waiting for table metadata lock',
      ]),
    async clear() {
      for (const table of ROOT_TABLES) await connection.query(`DELETE FROM ${table}`);
    },
    async drop() {
      await connection.query(`DROP DATABASE ${name}`);
      await connection.end();
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
