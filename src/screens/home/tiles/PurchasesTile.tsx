import { useStore } from 'zustand';

import { describePurchases } from '@/core/menu/tileSubtitles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownloadableProducts } from '@/hooks/useDownloadableProducts';
import { useServices } from '@/hooks/useServices';
import { selectPendingProductCount } from '@/stores/transferStore';

import { CoverStack } from './CoverStack';
import { MemberTile } from './MemberTile';

export function PurchasesTile() {
  const { purchasesStore, transferStore } = useServices();
  const navigation = useAppNavigation();
  const purchases = useStore(purchasesStore, (state) => state.products);
  const pendingCount = useStore(transferStore, selectPendingProductCount);
  const downloadableProducts = useDownloadableProducts();
  const downloadableCount = downloadableProducts.length;
  const coverProducts = downloadableCount > 0 ? downloadableProducts : purchases;

  return (
    <MemberTile
      tileKey="purchases"
      store={purchasesStore}
      subtitle={describePurchases({
        pendingCount,
        downloadableCount,
        totalCount: purchases.length,
      })}
      guestSubtitle="Sign in to download"
      accessory={<CoverStack uris={coverProducts.map((product) => product.coverThumbnailUrl)} />}
      onPress={() => navigation.navigate('Purchases')}
    />
  );
}
