import type { AdminClient, Schemas } from './adminClient';

type Eligibility = Pick<Schemas['ProductInput'], 'multiDeviceEligible' | 'carryOverEligible'>;

/** The admin API replaces whole products, so the unchanged fields are read and sent back. */
export async function updateProductEligibility(
  adminClient: AdminClient,
  productId: string,
  eligibility: Partial<Eligibility>,
): Promise<void> {
  const product = await adminClient.getProduct(productId);
  if (!product) throw new Error(`productId "${productId}" is not in the catalog`);

  await adminClient.putProduct(productId, {
    type: product.type,
    title: product.title,
    artistId: product.artistId,
    releaseDate: product.releaseDate,
    themeSong: product.themeSong,
    multiDeviceEligible: product.multiDeviceEligible,
    carryOverEligible: product.carryOverEligible,
    ...eligibility,
    tracks: product.tracks.map((track) => ({
      id: track.id,
      title: track.title,
      phoneticTitle: track.phoneticTitle,
      artistName: track.artistName === product.artistName ? undefined : track.artistName,
      discNumber: track.discNumber,
      trackNumber: track.trackNumber,
    })),
  });
}
