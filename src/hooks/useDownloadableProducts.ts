import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Product } from '@/api/types';
import { countMissingTracks } from '@/core/downloads/downloadedFile';
import { getAvailability } from '@/core/downloads/downloadStatus';
import { selectMayBeRegistered } from '@/stores/carryOverStore';

import { useServices } from './useServices';

/** The purchases that this phone may download and does not have in full. */
export function useDownloadableProducts(): Product[] {
  const { carryOverStore, downloadStore, purchasesStore } = useServices();
  const purchases = useStore(purchasesStore, (state) => state.products);
  const mayBeRegistered = useStore(carryOverStore, selectMayBeRegistered);

  return useStore(
    downloadStore,
    useShallow(({ isLoaded, products }) =>
      purchases.filter(
        (product) =>
          isLoaded &&
          getAvailability(product, mayBeRegistered) === 'downloadable' &&
          countMissingTracks(product, products.get(product.id)) > 0,
      ),
    ),
  );
}
