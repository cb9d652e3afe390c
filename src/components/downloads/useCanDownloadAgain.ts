import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { useServices } from '@/hooks/useServices';
import { selectCanDownloadAgain } from '@/stores/selectCanDownloadAgain';

export function useCanDownloadAgain(): (savedProduct: Product) => boolean {
  const { carryOverStore, purchasesStore } = useServices();
  const purchases = useStore(purchasesStore);
  const carryOver = useStore(carryOverStore);
  return (savedProduct) => selectCanDownloadAgain(purchases, carryOver, savedProduct);
}
