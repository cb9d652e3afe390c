import type { FlashListRef } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { SavedListBanner } from '@/components/account/SavedListBanner';
import { ProductListItem } from '@/components/downloads/ProductListItem';
import type { ProductTexts } from '@/components/downloads/productTexts';
import { useProductMenu } from '@/components/downloads/useProductMenu';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusView } from '@/components/ui/StatusView';
import { describeDownloadStatus } from '@/core/downloads/describeDownloadStatus';
import { formatCount } from '@/core/format/formatCount';
import type { ProductDownload } from '@/hooks/useProductDownload';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRefreshPurchases } from '@/hooks/useRefreshPurchases';
import { useServices } from '@/hooks/useServices';

import { RegistrationCard } from './RegistrationCard';
import { useRegistration } from './useRegistration';

function describeCarryOver({ product, status }: ProductDownload): ProductTexts {
  const statusText =
    status.kind === 'needsRegistration' ? undefined : describeDownloadStatus(status);
  return {
    caption: 'Single',
    statusText: statusText ?? `Bought ${format(product.purchasedAt, 'MMM yyyy')}`,
  };
}

function describeLockedSongs(songCount: number): string {
  return `Register this phone to download ${songCount === 1 ? 'this song' : `these ${formatCount(songCount, 'song')}`}.`;
}

export function CarryOverList() {
  const { carryOverStore } = useServices();
  const { products, deviceRegistered } = useStore(carryOverStore);
  const refreshControl = usePullToRefresh(useRefreshPurchases());
  const { openMenu, menu } = useProductMenu();
  const { status, requestRegistration, sheet } = useRegistration();
  const listRef = useRef<FlashListRef<Product>>(null);

  // A tap on a row far down the list can cause an error, which the card shows.
  useEffect(() => {
    if (status === 'limitReached' || status === 'failed') listRef.current?.scrollToTop();
  }, [status]);

  const header = (
    <>
      <SavedListBanner store={carryOverStore} />
      <RegistrationCard status={status} onRegisterPress={requestRegistration} />
      {products.length > 0 && (
        <SectionHeader
          title="Eligible purchases"
          subtitle={deviceRegistered ? undefined : describeLockedSongs(products.length)}
        />
      )}
    </>
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductListItem
            productId={item.id}
            describeProduct={describeCarryOver}
            onMenuPress={openMenu}
            onRegisterPress={requestRegistration}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StatusView
            icon={ArrowRightLeft}
            title="No purchases to carry over"
            message="Eligible songs bought on a feature phone since November 2005 show up here."
          />
        }
        refreshControl={refreshControl}
      />
      {menu}
      {sheet}
    </>
  );
}
