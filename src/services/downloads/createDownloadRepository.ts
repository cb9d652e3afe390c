import { Mutex } from 'async-mutex';

import { getMemberDirectory } from '@/core/downloads/downloadPaths';
import type { ServiceContext } from '@/services/serviceContext';
import { reportReadError } from '@/services/storageErrors';
import type { DownloadedProduct } from '@/stores/downloadStore';

import { openProductDirectory, type ProductDirectory } from './openProductDirectory';

// Each batch awaits native reads, which lets React render during the scan of a large library.
const SCAN_BATCH_SIZE = 25;

export type DownloadRepository = ReturnType<typeof createDownloadRepository>;

/** The only writer of the download store, which it fills with what it reads from the files. */
export function createDownloadRepository(context: ServiceContext) {
  const { platform, authStore, downloadStore } = context;
  const storage = platform.documentStorage;
  const mutex = new Mutex();
  const getOwnerId = () => authStore.getState().lastMemberId;

  function openDirectory(productId: string): ProductDirectory | undefined {
    const memberId = getOwnerId();
    return memberId ? openProductDirectory(storage, memberId, productId) : undefined;
  }

  /** Includes the products whose metadata is unreadable, which the store lacks. */
  async function listProductIds(): Promise<string[]> {
    const memberId = getOwnerId();
    return memberId ? storage.listDirectory(getMemberDirectory(memberId)) : [];
  }

  async function scanDownloads(): Promise<Map<string, DownloadedProduct>> {
    const productIds = await listProductIds();
    const products = new Map<string, DownloadedProduct>();
    for (let start = 0; start < productIds.length; start += SCAN_BATCH_SIZE) {
      // A directory that cannot be listed must not hide the others.
      await Promise.allSettled(
        productIds.slice(start, start + SCAN_BATCH_SIZE).map(async (productId) => {
          const download = await openDirectory(productId)?.readDownload();
          if (download) products.set(productId, download);
        }),
      );
    }
    return products;
  }

  function publishDownload(productId: string, download: DownloadedProduct | undefined): void {
    const products = new Map(downloadStore.getState().products);
    if (download) products.set(productId, download);
    else if (!products.delete(productId)) return;
    downloadStore.setState({ products });
  }

  return {
    listProductIds,

    /** `signal` aborts when another member becomes the owner. */
    async loadDownloads(signal: AbortSignal): Promise<void> {
      downloadStore.setState(downloadStore.getInitialState(), true);
      const products = await mutex.runExclusive(scanDownloads).catch(() => {
        reportReadError(context);
        return new Map<string, DownloadedProduct>();
      });
      if (!signal.aborted) downloadStore.setState({ isLoaded: true, products });
    },

    /** Runs `changeFiles` after all earlier changes, and then reads the directory again. */
    updateProduct(
      productId: string,
      changeFiles: (directory: ProductDirectory) => Promise<void>,
    ): Promise<void> {
      const ownerId = getOwnerId();
      const directory = openDirectory(productId);
      return mutex.runExclusive(async () => {
        if (!directory) return;
        try {
          await changeFiles(directory);
        } finally {
          const download = await directory.readDownload();
          if (ownerId === getOwnerId()) publishDownload(productId, download);
        }
      });
    },

    /** Updates the store once, however many products there are. */
    deleteProducts(productIds: readonly string[]): Promise<void> {
      const ownerId = getOwnerId();
      const directories = new Map(productIds.map((id) => [id, openDirectory(id)]));
      return mutex.runExclusive(async () => {
        const products = new Map(downloadStore.getState().products);
        try {
          for (const [productId, directory] of directories) {
            await directory?.deleteDirectory();
            products.delete(productId);
          }
        } finally {
          if (ownerId === getOwnerId()) downloadStore.setState({ products });
        }
      });
    },

    readLyrics: async (productId: string, trackId: string) =>
      openDirectory(productId)?.readLyrics(trackId),
  };
}
