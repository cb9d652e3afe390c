import type { Product } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { getAvailability } from '@/core/downloads/downloadStatus';

import { selectMayBeRegistered, type CarryOverState } from './carryOverStore';
import type { PurchasesState } from './purchasesStore';
import { selectHasData } from './syncState';

/** Without the member's lists, as after a sign-out, the product's saved eligibility applies. */
export function selectCanDownloadAgain(
  purchases: PurchasesState,
  carryOver: CarryOverState,
  savedProduct: Product,
): boolean {
  const product = selectHasData(purchases)
    ? indexById(purchases.products).get(savedProduct.id)
    : savedProduct;
  return getAvailability(product, selectMayBeRegistered(carryOver)) === 'downloadable';
}
