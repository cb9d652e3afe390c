import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import { CommandError } from './CommandError';
import { describeDatabaseError } from './describeDatabaseError';
import { registerCleanup } from './runCommand';
import { DATABASE_URL } from './settings';

export async function assertMySqlAvailable(): Promise<void> {
  await executeStatement('SELECT 1');
}

export async function createDevelopmentDatabase(): Promise<string> {
  await executeStatement('CREATE DATABASE IF NOT EXISTS ??', [getDatabaseName()]);
  return DATABASE_URL;
}

/** Returns the URL of a new database that is dropped when the command ends. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `${getDatabaseName()}_e2e_${randomBytes(4).toString('hex')}`;
  await executeStatement('CREATE DATABASE ??', [databaseName]);
  registerCleanup(() => executeStatement('DROP DATABASE ??', [databaseName]));
  return buildDatabaseUrl(databaseName).href;
}

async function executeStatement(sql: string, values: string[] = []): Promise<void> {
  const urlWithoutDatabase = buildDatabaseUrl('');
  try {
    const connection = await createConnection(urlWithoutDatabase.href);
    await connection.query(sql, values).finally(() => connection.end());
  } catch (error) {
    throw error instanceof Error
      ? new CommandError(...describeDatabaseError(error, urlWithoutDatabase))
      : error;
  }
}

function getDatabaseName(): string {
  return decodeURIComponent(parseDatabaseUrl().pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): URL {
  const databaseUrl = parseDatabaseUrl();
  databaseUrl.pathname = `/${databaseName}`;
  return databaseUrl;
}

function parseDatabaseUrl(): URL {
  const databaseUrl = URL.parse(DATABASE_URL);
  if (databaseUrl?.protocol !== 'mysql:' || databaseUrl.pathname.length <= 1) {
    throw new CommandError(
      'DATABASE_URL must have the form mysql://user:password@host:3306/database.',
      'Percent-encode characters such as "#" and "/" in the password.',
    );
  }
  return databaseUrl;
}
