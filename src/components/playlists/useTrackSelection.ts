import { useCallback, useState } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

export interface TrackSelection {
  /** In the order of their selection. */
  selectedIds: readonly string[];
  toggleSelection: (trackId: string) => void;
}

export function useTrackSelection(): TrackSelection {
  const { haptics } = usePlatform();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const toggleSelection = useCallback(
    (trackId: string) => {
      haptics.trigger('light');
      setSelectedIds((ids) =>
        ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId],
      );
    },
    [haptics],
  );
  return { selectedIds, toggleSelection };
}
