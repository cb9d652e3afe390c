import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ProductListItem } from '@/components/downloads/ProductListItem';
import { describePurchase } from '@/components/downloads/productTexts';
import { useProductMenu } from '@/components/downloads/useProductMenu';
import { ScreenList } from '@/components/ui/ScreenList';
import { StatusView } from '@/components/ui/StatusView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshPurchases } from '@/hooks/useRefreshPurchases';
import { useServices } from '@/hooks/useServices';

import { EMPTY_STATES, matchesFilter, type PurchaseFilter } from './purchaseFilters';
import { PurchasesHeader } from './PurchasesHeader';
import { PurchasesSkeleton } from './PurchasesSkeleton';

export function PurchaseList() {
  const { downloadStore, purchasesStore } = useServices();
  const [filter, setFilter] = useState<PurchaseFilter>('all');
  const purchases = useStore(purchasesStore, (state) => state.products);
  const areDownloadsLoaded = useStore(downloadStore, (state) => state.isLoaded);
  const visibleProducts = useStore(
    downloadStore,
    useShallow(({ products }) =>
      purchases.filter((product) => matchesFilter(filter, product, products.get(product.id))),
    ),
  );
  const refreshControl = usePullToRefresh(useRefreshPurchases());
  const { openMenu, menu } = useProductMenu();

  if (!areDownloadsLoaded) return <PurchasesSkeleton />;
  return (
    <>
      <ScreenList
        data={visibleProducts}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductListItem
            productId={item.id}
            describeProduct={describePurchase}
            onMenuPress={openMenu}
          />
        )}
        ListHeaderComponent={<PurchasesHeader filter={filter} onFilterChange={setFilter} />}
        ListEmptyComponent={filter === 'all' ? null : <StatusView {...EMPTY_STATES[filter]} />}
        refreshControl={refreshControl}
      />
      {menu}
    </>
  );
}
