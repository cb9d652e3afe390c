import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { selectUsedBytes } from '@/stores/downloadStore';

import { useServices } from './useServices';

/** The phone's free space, measured again when the downloads change or the app is reopened. */
export function useAvailableBytes(): number | undefined {
  const { platform, downloadStore, environmentStore } = useServices();
  const usedBytes = useStore(downloadStore, selectUsedBytes);
  const isForeground = useStore(environmentStore, (state) => state.isForeground);
  const [availableBytes, setAvailableBytes] = useState<number>();

  useEffect(() => {
    void platform.documentStorage.getAvailableBytes().then(setAvailableBytes);
  }, [platform, usedBytes, isForeground]);

  return availableBytes;
}
