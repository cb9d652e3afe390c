import { memoizeByReference } from '@/core/collections/memoizeByReference';
import type { StoreTrack } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';
import { selectMemberId } from '@/stores/authStore';
import type { DownloadedProduct } from '@/stores/downloadStore';
import { observeStore } from '@/stores/observeStore';

import { reuseEqualTrack } from './reuseEqualTrack';
import { createDownloadedTracks, createPurchasedTracks } from './storeTracks';

/** Keeps the library's store tracks current with the purchases, the downloads and the member. */
export function observeStoreTracks(context: ServiceContext): void {
  const { authStore, downloadStore, libraryStore, purchasesStore } = context;
  let purchasedTracks: StoreTrack[] = [];
  // Cached per product, so that a finished download converts only its own tracks.
  let getDownloadedTracks = memoizeByReference(convertDownload);

  function reuseEqualTracks(tracks: StoreTrack[]): StoreTrack[] {
    return tracks.map((track) => reuseEqualTrack(libraryStore.getState(), track));
  }

  function convertDownload(download: DownloadedProduct): StoreTrack[] {
    const { artists } = purchasesStore.getState();
    const availability = authStore.getState().member ? 'playable' : 'locked';
    return reuseEqualTracks(createDownloadedTracks(download, artists, availability));
  }

  function publishTracks(): void {
    const { products: downloads } = downloadStore.getState();
    const storeTracks = [...downloads.values()]
      .flatMap(getDownloadedTracks)
      .concat(purchasedTracks.filter((track) => !downloads.has(track.productId)));
    libraryStore.getState().updateSources({ storeTracks });
  }

  function rebuildTracks(): void {
    purchasedTracks = reuseEqualTracks(createPurchasedTracks(purchasesStore.getState()));
    getDownloadedTracks = memoizeByReference(convertDownload);
    publishTracks();
  }

  observeStore(authStore, selectMemberId, rebuildTracks);
  observeStore(purchasesStore, (state) => state.tracks, rebuildTracks);
  observeStore(downloadStore, (state) => state.products, publishTracks);
}
