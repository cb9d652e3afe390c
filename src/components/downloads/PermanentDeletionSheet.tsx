import type { Product } from '@/api/types';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatTitles } from '@/core/downloads/formatTitles';
import { useServices } from '@/hooks/useServices';

/** Confirms the deletion of products that cannot be downloaded again. It is open while mounted. */
export function PermanentDeletionSheet({
  products,
  onClose,
}: {
  products: Product[];
  onClose: () => void;
}) {
  const { downloadService } = useServices();
  const pronoun = products.length === 1 ? 'it' : 'them';

  return (
    <ConfirmationSheet
      visible
      title="Delete for good?"
      message={`${formatTitles(products)} can no longer be downloaded. If you delete ${pronoun}, you can't get ${pronoun} back.`}
      confirmLabel="Delete for good"
      onConfirm={() => void downloadService.deleteDownloads(products.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}
