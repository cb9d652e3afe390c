import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { productSchema } from '@/api/storedSchemas';
import type { CarryOver } from '@/api/types';

import type { PersistedFields } from './persistence/createPersistence';
import { INITIAL_SYNC_STATE, selectHasData, type SyncState } from './syncState';

/** The tracks of these products are in the purchases store. */
type CachedCarryOver = Omit<CarryOver, 'tracks'>;

export type CarryOverState = CachedCarryOver & SyncState;

export function createCarryOverStore() {
  return createStore<CarryOverState>(() => ({
    ...INITIAL_SYNC_STATE,
    usedSlotCount: 0,
    slotLimit: 0,
    deviceRegistered: false,
    products: [],
  }));
}

/** True also while the registration is unknown, so that the server decides on a download. */
export function selectMayBeRegistered(state: CarryOverState): boolean {
  return state.deviceRegistered || !selectHasData(state);
}

export function selectCachedCarryOver(carryOver: CachedCarryOver): CachedCarryOver {
  const { usedSlotCount, slotLimit, deviceRegistered, products } = carryOver;
  return { usedSlotCount, slotLimit, deviceRegistered, products };
}

export const persistedCarryOver: PersistedFields<CarryOverState, CachedCarryOver> = {
  key: 'carryOver',
  version: 1,
  schema: z.object({
    usedSlotCount: z.number(),
    slotLimit: z.number(),
    deviceRegistered: z.boolean(),
    products: z.array(productSchema),
  }),
  selectFields: selectCachedCarryOver,
};
