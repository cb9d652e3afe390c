import type { Product } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { countMissingTracks } from '@/core/downloads/downloadedFile';
import { isPending, type Transfer } from '@/core/downloads/transfer';
import { formatCount } from '@/core/format/formatCount';
import type { ServiceContext } from '@/services/serviceContext';
import { selectSchedulableTransfers, selectTransfers } from '@/stores/transferStore';

function isBacklogTransfer({ priority }: Transfer): boolean {
  return priority === 'backlog';
}

/** Returns the product's title if it is complete, and otherwise the track's. */
function getDownloadedTitle(
  { downloadStore }: ServiceContext,
  product: Product,
  trackId: string,
): string {
  const download = downloadStore.getState().products.get(product.id);
  const track = download?.tracks.find(({ id }) => id === trackId);
  return track && countMissingTracks(product, download) > 0 ? track.title : product.title;
}

/** Called when `transfer` has ended. Reports once per requested product, and once per backlog. */
export function announceOutcome(
  context: ServiceContext,
  { productId, trackId, priority }: Transfer,
): void {
  const { platform, environmentStore, purchasesStore, snackbarStore, transferStore } = context;
  const state = transferStore.getState();
  const isBacklog = priority === 'backlog';
  // Avoids listing a long backlog after each of its transfers.
  if (isBacklog && selectSchedulableTransfers(state).filter(isBacklogTransfer).some(isPending))
    return;

  const remainingTransfers = isBacklog
    ? selectTransfers(state).filter(isBacklogTransfer)
    : (state.transfersByProductId.get(productId) ?? []);
  const product = indexById(purchasesStore.getState().products).get(productId);
  if (!product || remainingTransfers.some(isPending) || !environmentStore.getState().isForeground)
    return;

  if (remainingTransfers.length === 0) {
    platform.haptics.trigger('success');
    platform.announceToScreenReader(
      isBacklog
        ? 'Downloads finished'
        : `${getDownloadedTitle(context, product, trackId)} downloaded`,
    );
    return;
  }
  const failedProductCount = new Set(remainingTransfers.map((transfer) => transfer.productId)).size;
  const subject = isBacklog ? formatCount(failedProductCount, 'purchase') : `“${product.title}”`;
  platform.haptics.trigger('medium');
  snackbarStore.getState().showSnackbar({ kind: 'error', text: `Couldn't download ${subject}` });
}
