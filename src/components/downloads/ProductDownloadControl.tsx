import { useState } from 'react';

import { useProductDownload } from '@/hooks/useProductDownload';

import { DownloadControl } from './DownloadControl';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { useDownloadAction } from './useDownloadAction';

/** The control of a product's own screen. Once the product is downloaded, it offers the removal. */
export function ProductDownloadControl({ productId, size }: { productId: string; size?: number }) {
  const download = useProductDownload(productId);
  const runAction = useDownloadAction({ productId });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!download) return null;

  const { product, status } = download;
  return (
    <>
      <DownloadControl
        title={product.title}
        status={status}
        size={size}
        onPress={() =>
          status.kind === 'downloaded' ? setIsConfirmingRemoval(true) : runAction(status)
        }
      />
      {isConfirmingRemoval && (
        <RemoveDownloadSheet productId={productId} onClose={() => setIsConfirmingRemoval(false)} />
      )}
    </>
  );
}
