import type { InferResult } from 'kysely';
import { updateCatalog } from '../catalog/catalogRevision.ts';
import { getCurrentDate, type Database } from '../database/database.ts';
import type { ArtistInput } from './artistSchemas.ts';

const MAX_SEARCH_RESULT_COUNT = 50;

function selectArtists(database: Database) {
  return database
    .selectFrom('artists')
    .selectAll('artists')
    .select((builder) =>
      builder
        .selectFrom('products')
        .select('coverDigest')
        .whereRef('products.artistId', '=', 'artists.id')
        .where('releaseDate', '<=', getCurrentDate())
        .where('coverDigest', 'is not', null)
        .orderBy('releaseDate', 'desc')
        .orderBy('products.id', 'desc')
        .limit(1)
        .as('latestCoverDigest'),
    );
}

function selectArtistsForMember(database: Database, memberId: string) {
  return selectArtists(database)
    .leftJoin('follows', (join) =>
      join.onRef('follows.artistId', '=', 'artists.id').on('follows.memberId', '=', memberId),
    )
    .select('follows.memberId as followerId')
    .orderBy('name')
    .orderBy('id');
}

export type ArtistRow = InferResult<ReturnType<typeof selectArtists>>[number];
export type MemberArtistRow = InferResult<ReturnType<typeof selectArtistsForMember>>[number];

export function findArtist(database: Database, id: string): Promise<ArtistRow | undefined> {
  return selectArtists(database).where('id', '=', id).executeTakeFirst();
}

export async function listArtistsById(
  database: Database,
  memberId: string,
  artistIds: string[],
): Promise<MemberArtistRow[]> {
  if (artistIds.length === 0) return [];
  return selectArtistsForMember(database, memberId).where('id', 'in', artistIds).execute();
}

export function searchArtists(
  database: Database,
  memberId: string,
  query: string,
): Promise<MemberArtistRow[]> {
  const pattern = `%${query.replaceAll(/[\\%_]/g, '\\$&')}%`;
  return selectArtistsForMember(database, memberId)
    .where((builder) => builder('name', 'like', pattern).or('phoneticName', 'like', pattern))
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

export function saveArtist(database: Database, id: string, artist: ArtistInput): Promise<void> {
  const columns = { phoneticName: null, externalArtistId: null, ...artist };
  return updateCatalog(database, (transaction) =>
    transaction
      .insertInto('artists')
      .values({ id, ...columns })
      .onDuplicateKeyUpdate(columns)
      .execute(),
  );
}

export function saveArtistImage(
  database: Database,
  id: string,
  imageDigest: string,
): Promise<void> {
  return updateCatalog(database, (transaction) =>
    transaction.updateTable('artists').set({ imageDigest }).where('id', '=', id).execute(),
  );
}
