import { indexById } from '@/core/collections/indexById';

import type { CatalogEntry } from './downloadStore';
import type { PurchasesState } from './purchasesStore';

/** Returns a new object on every call. */
export function selectCatalogEntry(
  { products, tracks }: Pick<PurchasesState, 'products' | 'tracks'>,
  productId: string,
): CatalogEntry | undefined {
  const product = indexById(products).get(productId);
  const tracksById = indexById(tracks);
  return product && { product, tracks: product.trackIds.flatMap((id) => tracksById.get(id) ?? []) };
}
