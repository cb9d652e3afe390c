import type { ProductType } from '@/api/types';
import type { CatalogEntry, DownloadedProduct } from '@/stores/downloadStore';

/** Returns the metadata to save. A downloaded track stays in it after the store withdraws it. */
export function mergeCatalogEntry(
  purchase: CatalogEntry,
  download: DownloadedProduct | undefined,
  deliveredType: ProductType,
): CatalogEntry {
  const offeredIds = new Set(purchase.tracks.map(({ id }) => id));
  const withdrawnTracks =
    download?.tracks.filter(({ id }) => download.files.has(id) && !offeredIds.has(id)) ?? [];
  return {
    product: { ...purchase.product, type: deliveredType },
    tracks: [...purchase.tracks, ...withdrawnTracks],
  };
}
