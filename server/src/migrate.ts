import { parseDatabaseUrl } from './config.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { exitWithError } from './exitWithError.ts';

async function runMigrations(): Promise<void> {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
}

runMigrations().catch(exitWithError);
