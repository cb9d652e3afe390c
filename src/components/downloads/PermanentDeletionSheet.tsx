import { useEffect, useState } from 'react';

import type { Product } from '@/api/types';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatTitles } from '@/core/downloads/formatTitles';
import { useServices } from '@/hooks/useServices';

// The sheet opens where another button just was, so the second tap of a double tap would confirm it.
const CONFIRMATION_DELAY_MS = 600;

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
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmationSheet
      visible
      title="Delete for good?"
      message={`${formatTitles(products)} can no longer be downloaded. If you delete ${pronoun}, you can't get ${pronoun} back.`}
      confirmLabel="Delete for good"
      confirmDisabled={!canConfirm}
      onConfirm={() => void downloadService.deleteDownloads(products.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}
