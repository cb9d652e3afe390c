import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { Carousel } from '@/components/carousel/Carousel';
import { CoverCard } from '@/components/carousel/CoverCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

import { COVER_SIZE, MAX_CARD_COUNT } from './carouselLayout';

function PurchaseCard({ product }: { product: Product }) {
  const navigation = useAppNavigation();
  const savedCoverUri = useStore(
    useServices().downloadStore,
    (state) => state.products.get(product.id)?.artworkUri,
  );

  return (
    <CoverCard
      coverUri={savedCoverUri ?? product.coverUrl}
      coverSize={COVER_SIZE}
      title={product.title}
      subtitle={product.artistName}
      onPress={() => navigation.navigate('Album', { albumId: product.id })}
    />
  );
}

/** The newest singles and albums that this phone may download. */
export function LatestPurchasesCarousel() {
  const navigation = useAppNavigation();
  const products = useStore(useServices().purchasesStore, (state) => state.products)
    .filter(
      ({ type, downloadEligibility }) =>
        downloadEligibility === 'multiDevice' && type !== 'videoClip',
    )
    .slice(0, MAX_CARD_COUNT);

  return (
    <Carousel title="Latest purchases" onSeeAll={() => navigation.navigate('Purchases')}>
      {products.map((product) => (
        <PurchaseCard key={product.id} product={product} />
      ))}
    </Carousel>
  );
}
