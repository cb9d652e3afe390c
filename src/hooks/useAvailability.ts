import { useStore } from 'zustand';

import { indexById } from '@/core/collections/indexById';
import { getAvailability, type Availability } from '@/core/downloads/downloadStatus';
import { selectMayBeRegistered } from '@/stores/carryOverStore';

import { useServices } from './useServices';

/** Tells whether this phone may download the product. */
export function useAvailability(productId: string): Availability {
  const { carryOverStore, purchasesStore } = useServices();
  return getAvailability(
    useStore(purchasesStore, (state) => indexById(state.products).get(productId)),
    useStore(carryOverStore, selectMayBeRegistered),
  );
}
