import { createStore } from 'zustand/vanilla';

import type { CatalogTrack, Product } from '@/api/types';
import { memoizeByReference } from '@/core/collections/memoizeByReference';
import type { DownloadedFile } from '@/core/downloads/downloadedFile';

export interface CatalogEntry {
  product: Product;
  /** All tracks of the product, downloaded or not. */
  tracks: CatalogTrack[];
}

export interface DownloadedProduct extends CatalogEntry {
  /** By track id. Never empty. */
  files: ReadonlyMap<string, DownloadedFile>;
  artworkUri?: string;
  thumbnailUri?: string;
  /** The version of each saved cover and lyrics file, by file name. */
  attachmentVersions: Readonly<Record<string, string>>;
}

/** Mirrors the files of `authStore.lastMemberId`. An unchanged product keeps its identity. */
export interface DownloadState {
  isLoaded: boolean;
  products: ReadonlyMap<string, DownloadedProduct>;
}

export function createDownloadStore() {
  return createStore<DownloadState>(() => ({ isLoaded: false, products: new Map() }));
}

/** Cached per product, so that a finished download reads only its own product's files again. */
const summarizeFiles = memoizeByReference(({ files }: DownloadedProduct) => {
  const summary = { hiRes: 0, k320: 0, video: 0, largestFileBytes: 0 };
  for (const { format, bytes } of files.values()) {
    summary[format.quality] += bytes;
    summary.largestFileBytes = Math.max(summary.largestFileBytes, bytes);
  }
  return summary;
});

export const selectBytesByQuality = memoizeByReference(({ products }: DownloadState) => {
  const bytesByQuality = { hiRes: 0, k320: 0, video: 0 };
  for (const download of products.values()) {
    const { hiRes, k320, video } = summarizeFiles(download);
    bytesByQuality.hiRes += hiRes;
    bytesByQuality.k320 += k320;
    bytesByQuality.video += video;
  }
  return bytesByQuality;
});

export function selectUsedBytes(state: DownloadState): number {
  const { hiRes, k320, video } = selectBytesByQuality(state);
  return hiRes + k320 + video;
}

export function selectLargestFileBytes({ products }: DownloadState): number {
  let largestBytes = 0;
  for (const download of products.values()) {
    largestBytes = Math.max(largestBytes, summarizeFiles(download).largestFileBytes);
  }
  return largestBytes;
}
