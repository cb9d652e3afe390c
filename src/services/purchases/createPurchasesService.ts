import type { Product } from '@/api/types';
import type { ServiceContext } from '@/services/serviceContext';
import { createMemberSync } from '@/services/sync/createMemberSync';
import { persistedPurchases, type PurchasesState } from '@/stores/purchasesStore';

function isEligible({ downloadEligibility }: Product): boolean {
  return downloadEligibility !== 'none';
}

function findFormerlyEligibleIds(previous: PurchasesState, products: Product[]): string[] {
  const candidateIds = new Set(previous.formerlyEligibleIds);
  previous.products.filter(isEligible).forEach(({ id }) => candidateIds.add(id));
  return products
    .filter((product) => !isEligible(product) && candidateIds.has(product.id))
    .map(({ id }) => id);
}

export function createPurchasesService(context: ServiceContext) {
  const { memberApi, purchasesStore } = context;
  return createMemberSync(context, {
    store: purchasesStore,
    persisted: persistedPurchases,
    async fetchFields() {
      const previous = purchasesStore.getState();
      const purchases = await memberApi.fetchPurchases(previous.etag);
      if (!purchases) return undefined;
      const formerlyEligibleIds = findFormerlyEligibleIds(previous, purchases.products);
      return { ...purchases, formerlyEligibleIds };
    },
  });
}
