import type { StoreTrack } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';
import { selectMemberId } from '@/stores/authStore';
import type { DownloadState } from '@/stores/downloadStore';
import { observeStore } from '@/stores/observeStore';

import { reuseEqualTrack } from './reuseEqualTrack';
import { createDownloadedTracks, createPurchasedTracks } from './storeTracks';

type Downloads = DownloadState['products'];

function findChangedProductIds(previous: Downloads, current: Downloads): string[] {
  const updatedIds = [...current.keys()].filter((id) => previous.get(id) !== current.get(id));
  return updatedIds.concat([...previous.keys()].filter((id) => !current.has(id)));
}

/** Keeps the library's store tracks current with the purchases, the downloads and the member. */
export function observeStoreTracks(context: ServiceContext): void {
  const { authStore, downloadStore, libraryStore, purchasesStore } = context;
  let previousDownloads = downloadStore.getState().products;

  function convertProduct(productId: string): StoreTrack[] {
    const purchases = purchasesStore.getState();
    const download = downloadStore.getState().products.get(productId);
    const availability = authStore.getState().member ? 'playable' : 'locked';
    const tracks = download
      ? createDownloadedTracks(download, purchases.artists, availability)
      : createPurchasedTracks(purchases, productId);
    const library = libraryStore.getState();
    return tracks.map((track) => reuseEqualTrack(library, track));
  }

  function publishAllProducts(): void {
    const purchasedIds = purchasesStore.getState().products.map((product) => product.id);
    const productIds = new Set([...downloadStore.getState().products.keys(), ...purchasedIds]);
    libraryStore.getState().updateSources({ storeTracks: [...productIds].flatMap(convertProduct) });
  }

  function publishDownloadChanges(downloads: Downloads): void {
    const [productId, ...otherIds] = findChangedProductIds(previousDownloads, downloads);
    previousDownloads = downloads;
    if (productId === undefined) return;
    if (otherIds.length > 0) return publishAllProducts();
    libraryStore.getState().updateProductTracks(productId, convertProduct(productId));
  }

  observeStore(authStore, selectMemberId, publishAllProducts);
  observeStore(purchasesStore, (state) => state.tracks, publishAllProducts);
  observeStore(downloadStore, (state) => state.products, publishDownloadChanges);
}
