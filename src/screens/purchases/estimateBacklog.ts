import type { Product } from '@/api/types';
import { countMissingTracks } from '@/core/downloads/downloadedFile';
import type { DownloadState } from '@/stores/downloadStore';

interface BacklogInput {
  /** The subset of `purchases` that will be downloaded. */
  products: Product[];
  purchases: Product[];
  downloads: DownloadState['products'];
  quality: keyof Product['downloadBytes'];
}

/** The purchases list has no size per track, so a partial download counts in proportion. */
export function estimateBacklog({ products, purchases, downloads, quality }: BacklogInput) {
  const getMissingFraction = (product: Product) =>
    countMissingTracks(product, downloads.get(product.id)) / product.trackIds.length;
  const totalBytes = products.reduce(
    (sum, product) => sum + product.downloadBytes[quality] * getMissingFraction(product),
    0,
  );
  const incompleteCount = purchases.filter((product) => getMissingFraction(product) > 0).length;
  return { totalBytes, skippedCount: incompleteCount - products.length };
}
