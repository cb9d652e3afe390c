import isEqual from 'fast-deep-equal';

import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { ServiceContext } from '@/services/serviceContext';
import type { CatalogEntry } from '@/stores/downloadStore';
import { selectIsOffline } from '@/stores/environmentStore';
import { observeStore } from '@/stores/observeStore';
import { selectCatalogEntry } from '@/stores/selectCatalogEntry';
import { selectHasData } from '@/stores/syncState';

import { fetchMissingAttachments } from './attachments';
import type { DownloadRepository } from './createDownloadRepository';
import { mergeCatalogEntry } from './mergeCatalogEntry';
import { catalogEntrySchema } from './storedFormats';

const SYNC_BATCH_SIZE = 100;

function isSaved(entry: CatalogEntry, { product, tracks }: CatalogEntry): boolean {
  // Parsing is slow, and only matters when a newer server sends fields that are not stored.
  return (
    isEqual(entry, { product, tracks }) ||
    isEqual(catalogEntrySchema.parse(entry), { product, tracks })
  );
}

/** Updates or repairs the metadata, covers and lyrics of the downloads from the purchases list. */
export function createMetadataSync(context: ServiceContext, repository: DownloadRepository) {
  const { memberApi, downloadStore, environmentStore, purchasesStore } = context;
  const getDownload = (productId: string) => downloadStore.getState().products.get(productId);

  async function fetchAttachments({ product, tracks }: CatalogEntry) {
    const download = getDownload(product.id);
    const isUnreachable =
      selectIsOffline(environmentStore.getState()) || purchasesStore.getState().refreshError;
    if (!download || isUnreachable) return [];
    const downloadedTracks = tracks.filter(({ id }) => download.files.has(id));
    return fetchMissingAttachments(memberApi, { product, tracks: downloadedTracks }, download);
  }

  /** After a sign-out only the saved eligibility tells that a deletion would be permanent. */
  async function recordRemovedPurchase(productId: string): Promise<void> {
    const isRecorded = getDownload(productId)?.product.downloadEligibility === 'none';
    if (isRecorded || !selectHasData(purchasesStore.getState())) return;
    await repository.updateProduct(productId, async (directory) => {
      const download = getDownload(productId);
      if (!download) return;
      const product = { ...download.product, downloadEligibility: 'none' as const };
      await directory.saveMetadata({ product, tracks: download.tracks }, []);
    });
  }

  async function syncProduct(productId: string): Promise<void> {
    const purchase = selectCatalogEntry(purchasesStore.getState(), productId);
    if (!purchase) return recordRemovedPurchase(productId);
    if (!getDownload(productId)) {
      await repository.updateProduct(productId, async (directory) => {
        const needsRepair = !getDownload(productId) && (await directory.hasContainer());
        if (needsRepair) await directory.saveMetadata(purchase, []);
      });
    }

    const attachments = await fetchAttachments(purchase);
    const download = getDownload(productId);
    if (!download) return;
    const entry = mergeCatalogEntry(purchase, download, download.product.type);
    if (attachments.length === 0 && isSaved(entry, download)) return;
    await repository.updateProduct(productId, async (directory) => {
      if (getDownload(productId)) await directory.saveMetadata(entry, attachments);
    });
  }

  const syncProducts = coalesceCalls(async () => {
    if (!downloadStore.getState().isLoaded) return;
    const productIds = await repository.listProductIds().catch(() => []);
    for (const [index, productId] of productIds.entries()) {
      // A write fails on a full disk, and is repeated after the next refresh.
      await syncProduct(productId).catch(() => {});
      // An unchanged product awaits no I/O, so without this a large library would block touches.
      if ((index + 1) % SYNC_BATCH_SIZE === 0)
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  });

  function start(): void {
    observeStore(downloadStore, (state) => state.isLoaded, syncProducts);
    purchasesStore.subscribe((state) => {
      if (state.isCacheLoaded && !state.isRefreshing) void syncProducts();
    });
  }

  return { start };
}
