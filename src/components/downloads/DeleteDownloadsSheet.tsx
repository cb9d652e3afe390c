import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { sumBytes } from '@/core/downloads/downloadedFile';
import { formatTitles } from '@/core/downloads/formatTitles';
import { formatBytes } from '@/core/format/formatBytes';
import { useServices } from '@/hooks/useServices';
import type { Product } from '@/api/types';

import { PermanentDeletionSheet } from './PermanentDeletionSheet';
import { useCanDownloadAgain } from './useCanDownloadAgain';

interface DeleteAllConfirmationProps {
  onDeleted: (keptProducts: Product[]) => void;
  onClose: () => void;
}

function DeleteAllConfirmation({ onDeleted, onClose }: DeleteAllConfirmationProps) {
  const { downloadService, downloadStore } = useServices();
  const downloads = [...useStore(downloadStore, (state) => state.products).values()];
  const canDownloadAgain = useCanDownloadAgain();
  const replaceable = downloads.filter(canDownloadAgain);
  const keptProducts = downloads
    .filter((download) => !canDownloadAgain(download))
    .map(({ product }) => product);

  function deleteReplaceable() {
    downloadService.cancelPendingTransfers();
    void downloadService.deleteDownloads(replaceable.map(({ product }) => product.id));
    onDeleted(keptProducts);
  }

  if (replaceable.length === 0)
    return <PermanentDeletionSheet products={keptProducts} onClose={onClose} />;

  const freedSize = formatBytes(sumBytes(replaceable.flatMap(({ files }) => [...files.values()])));
  const keptNote =
    keptProducts.length > 0
      ? `\n\n${formatTitles(keptProducts)} can no longer be downloaded and will be kept, unless you choose otherwise next.`
      : '';
  return (
    <ConfirmationSheet
      visible
      title="Delete all downloads?"
      message={`This frees ${freedSize}. Your playlists stay, and you can download your purchases again.${keptNote}`}
      confirmLabel="Delete"
      onConfirm={deleteReplaceable}
      onClose={onClose}
    />
  );
}

/** Deletes all downloads, and asks a second time about those that cannot be downloaded again. */
export function DeleteDownloadsSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const [keptProducts, setKeptProducts] = useState<Product[]>([]);

  if (visible) return <DeleteAllConfirmation onDeleted={setKeptProducts} onClose={onClose} />;
  if (keptProducts.length === 0) return null;
  return <PermanentDeletionSheet products={keptProducts} onClose={() => setKeptProducts([])} />;
}
