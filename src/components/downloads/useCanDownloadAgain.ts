import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { getAvailability } from '@/core/downloads/downloadStatus';
import { useServices } from '@/hooks/useServices';
import { selectHasData } from '@/stores/syncState';

/** Without the member's lists, as after a sign-out, the product's saved eligibility applies. */
export function useCanDownloadAgain(): (savedProduct: Product) => boolean {
  const { carryOverStore, purchasesStore } = useServices();
  const purchases = useStore(purchasesStore, (state) =>
    selectHasData(state) ? state.products : undefined,
  );
  const isDeviceRegistered = useStore(
    carryOverStore,
    (state) => state.deviceRegistered || !selectHasData(state),
  );

  return (savedProduct) => {
    const product = purchases ? indexById(purchases).get(savedProduct.id) : savedProduct;
    return getAvailability(product, isDeviceRegistered) === 'downloadable';
  };
}
