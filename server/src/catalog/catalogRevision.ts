import type { Database } from '../database/database.ts';

export async function getCatalogRevision(database: Database): Promise<number> {
  const { revision } = await database
    .selectFrom('catalogRevision')
    .select('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Runs `update` in a transaction that increments the catalog's revision, a part of the purchases
 * ETag. The lock on that single row also serializes catalog writes.
 */
export function updateCatalog(
  database: Database,
  update: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('catalogRevision')
      .set((builder) => ({ revision: builder('revision', '+', 1) }))
      .execute();
    await update(transaction);
  });
}
