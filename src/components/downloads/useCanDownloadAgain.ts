import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { DownloadedProduct } from '@/stores/downloadStore';
import { selectCanDownloadAgain } from '@/stores/selectCanDownloadAgain';

export function useCanDownloadAgain(): (download: DownloadedProduct) => boolean {
  const { carryOverStore, purchasesStore } = useServices();
  const purchases = useStore(purchasesStore);
  const carryOver = useStore(carryOverStore);
  return (download) => selectCanDownloadAgain(purchases, carryOver, download);
}
