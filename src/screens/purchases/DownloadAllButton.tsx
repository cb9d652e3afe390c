import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState } from 'react';
import { useStore } from 'zustand';

import { RoundedButton } from '@/components/ui/RoundedButton';
import { useDownloadableProducts } from '@/hooks/useDownloadableProducts';
import { useServices } from '@/hooks/useServices';

import { DownloadAllSheet } from './DownloadAllSheet';

export function DownloadAllButton() {
  const products = useDownloadableProducts();
  const isOffline = useStore(
    useServices().purchasesStore,
    (state) => state.refreshError === 'offline',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RoundedButton
        label="Download all"
        icon={ArrowDown}
        size="small"
        disabled={isOffline || products.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DownloadAllSheet products={products} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
