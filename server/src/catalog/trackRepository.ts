import type { Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import type { Tables } from '../database/tables.ts';
import { groupBy } from '../groupBy.ts';
import { ProblemError } from '../http/problem.ts';
import type { MediaQuality } from '../purchases/eligibility.ts';
import { updateCatalog } from './catalogRevision.ts';
import type { TrackInput } from './catalogSchemas.ts';

export type TrackMedia = Tables['trackMedia'];

export interface TrackWithMedia extends Selectable<Tables['tracks']> {
  media: TrackMedia[];
}

export function findMedia(track: TrackWithMedia, quality: MediaQuality): TrackMedia | undefined {
  return track.media.find((media) => media.quality === quality);
}

/** Returns the tracks of `productIds` in disc order, then track order. */
export async function listTracks(
  database: Database,
  productIds: string[],
): Promise<TrackWithMedia[]> {
  if (productIds.length === 0) return [];

  const productTracks = database.selectFrom('tracks').where('productId', 'in', productIds);
  const tracks = await productTracks
    .selectAll()
    .orderBy('discNumber')
    .orderBy('trackNumber')
    .execute();
  const media = await productTracks
    .innerJoin('trackMedia', 'trackMedia.trackId', 'tracks.id')
    .selectAll('trackMedia')
    .execute();

  const mediaByTrackId = groupBy(media, (row) => row.trackId);
  // With the spread first, V8 gives each object its own hidden class, which slows every later read.
  return tracks.map((track) => ({ media: mediaByTrackId.get(track.id) ?? [], ...track }));
}

export async function attachTracks<Product extends { id: string }>(
  database: Database,
  products: Product[],
): Promise<{ product: Product; tracks: TrackWithMedia[] }[]> {
  const productIds = products.map((product) => product.id);
  const tracksByProductId = groupBy(
    await listTracks(database, productIds),
    (track) => track.productId,
  );
  return products.map((product) => ({ product, tracks: tracksByProductId.get(product.id) ?? [] }));
}

async function assertTrackIdsAvailable(
  database: Database,
  productId: string,
  trackIds: string[],
): Promise<void> {
  const conflict = await database
    .selectFrom('tracks')
    .select(['id', 'productId'])
    .where('id', 'in', trackIds)
    .where('productId', '!=', productId)
    .executeTakeFirst();
  if (conflict) {
    throw new ProblemError(
      'track_id_in_use',
      `Track ${conflict.id} belongs to product ${conflict.productId}`,
    );
  }
}

/** A track that stays keeps its media and lyrics; one that is omitted is deleted with both. */
export async function replaceTracks(
  transaction: Database,
  productId: string,
  tracks: TrackInput[],
): Promise<void> {
  const trackIds = tracks.map((track) => track.id);
  await assertTrackIdsAvailable(transaction, productId, trackIds);
  await transaction
    .deleteFrom('tracks')
    .where('productId', '=', productId)
    .where('id', 'not in', trackIds)
    .execute();

  for (const { id, ...track } of tracks) {
    const columns = { phoneticTitle: null, artistName: null, ...track };
    await transaction
      .insertInto('tracks')
      .values({ id, productId, ...columns })
      .onDuplicateKeyUpdate(columns)
      .execute();
  }
}

export function saveTrackMedia(database: Database, media: TrackMedia): Promise<void> {
  return updateCatalog(database, async (transaction) => {
    // The track may have been deleted during the upload.
    await assertResourceExists(transaction, 'Track', media.trackId);
    await transaction.insertInto('trackMedia').values(media).onDuplicateKeyUpdate(media).execute();
  });
}
