import { CamelCasePlugin, Kysely, MysqlDialect } from 'kysely';
import { createPool, type Pool } from 'mysql2';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

export function createConnectionPool(databaseUrl: string): Pool {
  return createPool({ uri: databaseUrl, timezone: 'Z', dateStrings: ['DATE'] });
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({ dialect: new MysqlDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** Today in UTC, in the format of a DATE column. */
export function getCurrentDate(): string {
  return new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
}
