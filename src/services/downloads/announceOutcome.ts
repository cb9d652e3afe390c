import { indexById } from '@/core/collections/indexById';
import { isPending, type Transfer } from '@/core/downloads/transfer';
import { formatCount } from '@/core/format/formatCount';
import type { ServiceContext } from '@/services/serviceContext';
import { selectSchedulableTransfers, selectTransfers } from '@/stores/transferStore';

function isBacklogTransfer({ priority }: Transfer): boolean {
  return priority === 'backlog';
}

/** Called when `transfer` has ended. Reports once per requested product, and once per backlog. */
export function announceOutcome(context: ServiceContext, { productId, priority }: Transfer): void {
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
      isBacklog ? 'Downloads finished' : `${product.title} downloaded`,
    );
    return;
  }
  const failedProductCount = new Set(remainingTransfers.map((transfer) => transfer.productId)).size;
  const subject = isBacklog ? formatCount(failedProductCount, 'purchase') : `“${product.title}”`;
  platform.haptics.trigger('medium');
  snackbarStore.getState().showSnackbar({ kind: 'error', text: `Couldn't download ${subject}` });
}
