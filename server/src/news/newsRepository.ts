import { sql } from 'kysely';
import { getCurrentDate, type Database } from '../database/database.ts';
import { assertReferenceExists } from '../database/existenceAssertions.ts';
import type { NewsCursor, NewsInput } from './newsSchemas.ts';

interface NewsQuery {
  artistIds: string[];
  cursor: NewsCursor | undefined;
  limit: number;
}

/**
 * Merges each artist's newest `limit` index entries. A single `artist_id IN (...)` would sort the
 * artists' whole history for every page.
 */
async function listNewsIds(
  database: Database,
  { artistIds, cursor, limit }: NewsQuery,
): Promise<string[]> {
  if (artistIds.length === 0) return [];

  const currentDate = getCurrentDate();
  const cursorCondition = cursor
    ? sql`(date < ${cursor.date} OR (date = ${cursor.date} AND id < ${cursor.id}))`
    : sql`TRUE`;
  const pageClause = sql`ORDER BY date DESC, id DESC LIMIT ${limit}`;
  const artistQueries = artistIds.map(
    (artistId) => sql`(
      SELECT id, date FROM news
      WHERE artist_id = ${artistId} AND date <= ${currentDate} AND ${cursorCondition} ${pageClause}
    )`,
  );
  const unionQuery = sql.join(artistQueries, sql` UNION ALL `);
  const { rows } = await sql<{ id: string }>`${unionQuery} ${pageClause}`.execute(database);
  return rows.map((row) => row.id);
}

export async function listNews(database: Database, query: NewsQuery) {
  const ids = await listNewsIds(database, query);
  if (ids.length === 0) return [];
  return database
    .selectFrom('news')
    .innerJoin('artists', 'artists.id', 'news.artistId')
    .leftJoin('products', 'products.id', 'news.productId')
    .selectAll('news')
    .select([
      'artists.name as artistName',
      'artists.imageDigest as artistImageDigest',
      'products.coverDigest',
    ])
    .where('news.id', 'in', ids)
    .orderBy('news.date', 'desc')
    .orderBy('news.id', 'desc')
    .execute();
}

export type NewsRow = Awaited<ReturnType<typeof listNews>>[number];

export async function saveNewsItem(database: Database, id: string, item: NewsInput): Promise<void> {
  await assertReferenceExists(database, 'Artist', item.artistId, 'body.artistId');
  if (item.productId) {
    await assertReferenceExists(database, 'Product', item.productId, 'body.productId');
  }
  const columns = { body: null, linkUrl: null, productId: null, ...item };
  await database
    .insertInto('news')
    .values({ id, ...columns })
    .onDuplicateKeyUpdate(columns)
    .execute();
}

export async function saveNewsImage(
  database: Database,
  id: string,
  imageDigest: string,
): Promise<void> {
  await database.updateTable('news').set({ imageDigest }).where('id', '=', id).execute();
}

export async function deleteNewsItem(database: Database, id: string): Promise<void> {
  await database.deleteFrom('news').where('id', '=', id).execute();
}
