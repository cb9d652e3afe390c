import { createHash } from 'node:crypto';
import { toArtist } from '../artists/artistMappers.ts';
import { listArtistsById } from '../artists/artistRepository.ts';
import { attachTracks } from '../catalog/trackRepository.ts';
import type { Config } from '../config.ts';
import { getCurrentDate, type Database } from '../database/database.ts';
import type { MemberContext } from '../http/route.ts';
import { toProduct, toTrack } from './purchaseMappers.ts';
import { getRevisions, listPurchases, type PurchasedProductRow } from './purchaseRepository.ts';
import type { Purchases } from './purchaseSchemas.ts';

/** Covers every input of `loadPurchases` without reading a purchase. */
export async function getPurchasesEtag({
  config,
  database,
  session,
}: MemberContext): Promise<string> {
  const revisions = await getRevisions(database, session.memberId);
  // An artist's latestCoverUrl changes when a release date arrives.
  const inputs = [revisions, getCurrentDate(), config.publicUrl, config.storeUrl];
  return `W/"${createHash('sha256').update(JSON.stringify(inputs)).digest('base64url')}"`;
}

export async function loadProductsAndTracks(
  config: Config,
  database: Database,
  purchases: PurchasedProductRow[],
): Promise<Pick<Purchases, 'products' | 'tracks'>> {
  const entries = await attachTracks(database, purchases);
  return {
    products: entries.map(({ product, tracks }) => toProduct(config, product, tracks)),
    tracks: entries.flatMap(({ product, tracks }) =>
      tracks.map((track) => toTrack(product, track)),
    ),
  };
}

export function loadPurchases({ config, database, session }: MemberContext): Promise<Purchases> {
  // One transaction gives the three lists one snapshot.
  return database.transaction().execute(async (transaction) => {
    const purchases = await listPurchases(transaction, session.memberId);
    const artistIds = [...new Set(purchases.map((purchase) => purchase.artistId))];
    const artists = await listArtistsById(transaction, session.memberId, artistIds);
    return {
      ...(await loadProductsAndTracks(config, transaction, purchases)),
      artists: artists.map((artist) => toArtist(config, artist)),
    };
  });
}
