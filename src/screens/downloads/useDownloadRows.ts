import { useMemo } from 'react';
import { useStore } from 'zustand';

import { indexById } from '@/core/collections/indexById';
import { isPending } from '@/core/downloads/transfer';
import { useServices } from '@/hooks/useServices';
import type { DownloadState } from '@/stores/downloadStore';

export type DownloadSection = 'inProgress' | 'failed' | 'downloaded';
export type DownloadRow = { type: 'header'; id: DownloadSection } | { type: 'product'; id: string };

function buildSectionRows(section: DownloadSection, productIds: string[]): DownloadRow[] {
  if (productIds.length === 0) return [];
  return [
    { type: 'header', id: section },
    ...productIds.map((id) => ({ type: 'product' as const, id })),
  ];
}

function listNewestFirst(downloads: DownloadState['products']): string[] {
  return [...downloads]
    .map(([id, { files }]) => ({
      id,
      downloadedAt: Math.max(...[...files.values()].map((file) => file.downloadedAt)),
    }))
    .sort((first, second) => second.downloadedAt - first.downloadedAt)
    .map(({ id }) => id);
}

/** Each product appears once, in the first section that applies to it. */
export function useDownloadRows(): DownloadRow[] {
  const { downloadStore, purchasesStore, transferStore } = useServices();
  const downloads = useStore(downloadStore, (state) => state.products);
  const transfers = useStore(transferStore, (state) => state.transfersByProductId);
  const purchases = useStore(purchasesStore, (state) => indexById(state.products));
  const downloadedIds = useMemo(() => listNewestFirst(downloads), [downloads]);

  // After a sign-out, a product without a file has no title to show.
  const transferIds = [...transfers.keys()].filter((id) => purchases.has(id) || downloads.has(id));
  const isInProgress = (productId: string) => transfers.get(productId)?.some(isPending);
  return [
    ...buildSectionRows('inProgress', transferIds.filter(isInProgress)),
    ...buildSectionRows(
      'failed',
      transferIds.filter((id) => !isInProgress(id)),
    ),
    ...buildSectionRows(
      'downloaded',
      downloadedIds.filter((id) => !transfers.has(id)),
    ),
  ];
}
