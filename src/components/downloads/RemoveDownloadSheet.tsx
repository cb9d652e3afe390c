import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { sumBytes } from '@/core/downloads/downloadedFile';
import { formatBytes } from '@/core/format/formatBytes';
import { useServices } from '@/hooks/useServices';

import { PermanentDeletionSheet } from './PermanentDeletionSheet';
import { useCanDownloadAgain } from './useCanDownloadAgain';

/** Confirms the removal of one product. It is open while mounted. */
export function RemoveDownloadSheet({
  productId,
  onClose,
}: {
  productId: string;
  onClose: () => void;
}) {
  const { downloadService, downloadStore } = useServices();
  const download = useStore(downloadStore, (state) => state.products.get(productId));
  const canDownloadAgain = useCanDownloadAgain();
  if (!download) return null;

  const { product, files } = download;
  if (!canDownloadAgain(download))
    return <PermanentDeletionSheet products={[product]} onClose={onClose} />;
  return (
    <ConfirmationSheet
      visible
      title="Remove download?"
      message={`Removing “${product.title}” frees ${formatBytes(sumBytes(files.values()))}. You can download it again from Purchases.`}
      confirmLabel="Remove"
      onConfirm={() => void downloadService.deleteDownloads([productId])}
      onClose={onClose}
    />
  );
}
