import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { describeBacklog } from '@/core/downloads/describeBacklog';
import { formatBytes } from '@/core/format/formatBytes';
import { formatCount } from '@/core/format/formatCount';
import { useAvailableBytes } from '@/hooks/useAvailableBytes';
import { useServices } from '@/hooks/useServices';
import { useWaitReason } from '@/hooks/useWaitReason';

import { estimateBacklog } from './estimateBacklog';

/** Shows what downloading `products` takes. It is open while mounted. */
export function DownloadAllSheet({
  products,
  onClose,
}: {
  products: Product[];
  onClose: () => void;
}) {
  const { downloadService, downloadStore, purchasesStore, settingsStore } = useServices();
  const downloads = useStore(downloadStore, (state) => state.products);
  const purchases = useStore(purchasesStore, (state) => state.products);
  const quality = useStore(settingsStore, (state) => (state.preferHiRes ? 'hiRes' : 'k320'));
  const availableBytes = useAvailableBytes();
  const isWaitingForWifi = useWaitReason() === 'wifi';
  if (availableBytes === undefined) return null;

  const { totalBytes, skippedCount } = estimateBacklog({ products, purchases, downloads, quality });

  return (
    <ConfirmationSheet
      visible
      title={`Download ${formatCount(products.length, 'purchase')}?`}
      message={describeBacklog({ totalBytes, availableBytes, skippedCount, isWaitingForWifi })}
      confirmLabel={`Download ${formatBytes(totalBytes)}`}
      confirmVariant="filled"
      onConfirm={() => void downloadService.downloadBacklog(products.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}
