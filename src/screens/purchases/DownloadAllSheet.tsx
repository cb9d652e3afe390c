import { useStore } from 'zustand';

import type { Product } from '@/api/types';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { describeBacklog } from '@/core/downloads/describeBacklog';
import { countMissingTracks } from '@/core/downloads/downloadedFile';
import { formatBytes } from '@/core/format/formatBytes';
import { formatCount } from '@/core/format/formatCount';
import { useAvailableBytes } from '@/hooks/useAvailableBytes';
import { useServices } from '@/hooks/useServices';
import { useWaitReason } from '@/hooks/useWaitReason';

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

  // The purchases list has no size per track, so a partial download counts in proportion.
  const getMissingFraction = (product: Product) =>
    countMissingTracks(product, downloads.get(product.id)) / product.trackIds.length;
  const totalBytes = products.reduce(
    (sum, product) => sum + product.downloadBytes[quality] * getMissingFraction(product),
    0,
  );
  const skippedCount =
    purchases.filter((product) => getMissingFraction(product) > 0).length - products.length;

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
