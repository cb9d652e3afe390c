import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { OverflowMenuItem } from '@/components/ui/OverflowMenu';
import { canUpgrade } from '@/core/downloads/downloadQuality';
import { useAvailability } from '@/hooks/useAvailability';
import { useServices } from '@/hooks/useServices';

import { RemoveDownloadSheet } from './RemoveDownloadSheet';

/** The caller renders `sheet` outside the menu, which closes before an item runs. */
export function useProductMenuItems(productId: string) {
  const { downloadService, downloadStore, transferStore } = useServices();
  const download = useStore(downloadStore, (state) => state.products.get(productId));
  const hasTransfers = useStore(transferStore, (state) =>
    state.transfersByProductId.has(productId),
  );
  const isDownloadable = useAvailability(productId) === 'downloadable';
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isUpgradable = download?.tracks.some((track) =>
    canUpgrade(track, download.files.get(track.id)),
  );

  const items: OverflowMenuItem[] = [];
  if (hasTransfers) {
    items.push({
      label: 'Cancel download',
      icon: X,
      onPress: () => downloadService.cancelTransfers({ productId }),
    });
  } else if (isUpgradable && isDownloadable) {
    items.push({
      label: 'Upgrade to Hi-Res',
      icon: AudioWaveform,
      onPress: () => void downloadService.upgradeProduct(productId),
    });
  }
  if (download) {
    items.push({
      label: 'Remove download',
      icon: Trash,
      destructive: true,
      onPress: () => setIsConfirmingRemoval(true),
    });
  }

  const sheet = isConfirmingRemoval && (
    <RemoveDownloadSheet productId={productId} onClose={() => setIsConfirmingRemoval(false)} />
  );
  return { items, sheet };
}
