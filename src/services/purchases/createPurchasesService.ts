import type { ServiceContext } from '@/services/serviceContext';
import { createMemberSync } from '@/services/sync/createMemberSync';
import { persistedPurchases } from '@/stores/purchasesStore';

export function createPurchasesService(context: ServiceContext) {
  const { memberApi, purchasesStore } = context;
  return createMemberSync(context, {
    store: purchasesStore,
    persisted: persistedPurchases,
    fetchFields: () => memberApi.fetchPurchases(purchasesStore.getState().etag),
  });
}
