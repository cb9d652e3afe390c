import { useServices } from './useServices';

/** A product's download depends on both the purchases list and the carry-over registration. */
export function useRefreshPurchases() {
  const { carryOverService, purchasesService } = useServices();
  return () => Promise.all([purchasesService.refresh(), carryOverService.refresh()]);
}
