import { useStore } from 'zustand';

import type { CatalogTrack, Product } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import {
  countMissingTracks,
  satisfiesQuality,
  sumBytes,
  type DownloadedFile,
} from '@/core/downloads/downloadedFile';
import { getDisplayedFormat } from '@/core/downloads/downloadQuality';
import { getDownloadStatus, type DownloadStatus } from '@/core/downloads/downloadStatus';
import { getReceivedBytes } from '@/core/downloads/transfer';
import type { MediaFormat } from '@/core/library/track';

import { useAvailability } from './useAvailability';
import { useServices } from './useServices';
import { useWaitReason } from './useWaitReason';

export interface ProductDownload {
  product: Product;
  firstTrack: CatalogTrack | undefined;
  thumbnailUri: string | undefined;
  format: MediaFormat | undefined;
  files: DownloadedFile[];
  /** Of all tracks, at the quality that is or would be downloaded. */
  totalBytes: number;
  status: DownloadStatus;
}

/** Subscribes to one product, so that the progress of another causes no render. */
export function useProductDownload(productId: string): ProductDownload | undefined {
  const { downloadStore, purchasesStore, settingsStore, transferStore } = useServices();
  const download = useStore(downloadStore, (state) => state.products.get(productId));
  const purchase = useStore(purchasesStore, (state) => indexById(state.products).get(productId));
  const purchasedTrack = useStore(purchasesStore, (state) =>
    indexById(state.tracks).get(purchase?.trackIds[0] ?? ''),
  );
  const transfers =
    useStore(transferStore, (state) => state.transfersByProductId.get(productId)) ?? [];
  const transferredBytes = useStore(transferStore, ({ progressByTaskId }) =>
    transfers.reduce((sum, transfer) => sum + getReceivedBytes(transfer, progressByTaskId), 0),
  );
  const preferHiRes = useStore(settingsStore, (state) => state.preferHiRes);
  const availability = useAvailability(productId);
  const waitReason = useWaitReason();

  const product = download?.product ?? purchase;
  if (!product) return undefined;

  const firstTrack = download?.tracks[0] ?? purchasedTrack;
  const files = [...(download?.files.values() ?? [])];
  const quality = transfers[0]?.quality ?? (preferHiRes ? 'hiRes' : 'k320');
  const totalBytes = product.downloadBytes[quality];
  const replacedFiles = transfers.map(({ trackId }) => download?.files.get(trackId));
  const savedBytes = sumBytes(
    files.filter((file) => satisfiesQuality(file, quality) && !replacedFiles.includes(file)),
  );
  const progress = { receivedBytes: savedBytes + transferredBytes, totalBytes };
  const isDownloaded =
    files.length > 0 &&
    (availability === 'ineligible' || countMissingTracks(product, download) === 0);

  return {
    product,
    firstTrack,
    thumbnailUri: download?.thumbnailUri ?? product.coverThumbnailUrl,
    format: firstTrack && getDisplayedFormat(firstTrack, files, transfers[0]?.quality),
    files,
    totalBytes,
    status: getDownloadStatus({ transfers, progress, isDownloaded, availability, waitReason }),
  };
}
