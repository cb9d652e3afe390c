import { Kysely, Migrator, MysqlDialect } from 'kysely';
import { migrations } from '../../migrations/index.ts';
import { createConnectionPool } from './database.ts';

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const database = new Kysely({
    dialect: new MysqlDialect({ pool: createConnectionPool(databaseUrl) }),
  });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });

  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
