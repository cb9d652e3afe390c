import type { InferResult } from 'kysely';
import { getCurrentDate, type Database } from '../database/database.ts';
import { assertReferenceExists } from '../database/existenceAssertions.ts';
import { updateCatalog } from './catalogRevision.ts';
import type { ProductInput } from './catalogSchemas.ts';
import { replaceTracks } from './trackRepository.ts';

const LATEST_RELEASE_COUNT = 10;

export function selectProducts(database: Database) {
  return database
    .selectFrom('products')
    .innerJoin('artists', 'artists.id', 'products.artistId')
    .selectAll('products')
    .select('artists.name as artistName');
}

export type ProductRow = InferResult<ReturnType<typeof selectProducts>>[number];

export function findProduct(database: Database, id: string): Promise<ProductRow | undefined> {
  return selectProducts(database).where('products.id', '=', id).executeTakeFirst();
}

export function listProductsAfter(
  database: Database,
  afterId: string,
  limit: number,
): Promise<ProductRow[]> {
  return selectProducts(database)
    .where('products.id', '>', afterId)
    .orderBy('products.id')
    .limit(limit)
    .execute();
}

export function listLatestReleases(database: Database, artistId: string): Promise<ProductRow[]> {
  return selectProducts(database)
    .where('artistId', '=', artistId)
    .where('releaseDate', '<=', getCurrentDate())
    .orderBy('releaseDate', 'desc')
    .orderBy('products.id', 'desc')
    .limit(LATEST_RELEASE_COUNT)
    .execute();
}

export function saveProduct(
  database: Database,
  id: string,
  { tracks, themeSong, ...product }: ProductInput,
): Promise<void> {
  const columns = {
    ...product,
    themeSongCategory: themeSong?.category ?? null,
    themeSongTitle: themeSong?.title ?? null,
  };
  return updateCatalog(database, async (transaction) => {
    await assertReferenceExists(transaction, 'Artist', product.artistId, 'body.artistId');
    await transaction
      .insertInto('products')
      .values({ id, ...columns })
      .onDuplicateKeyUpdate(columns)
      .execute();
    await replaceTracks(transaction, id, tracks);
  });
}

export function saveProductCover(
  database: Database,
  id: string,
  cover: { coverDigest: string; seedColor: string },
): Promise<void> {
  return updateCatalog(database, (transaction) =>
    transaction.updateTable('products').set(cover).where('id', '=', id).execute(),
  );
}
