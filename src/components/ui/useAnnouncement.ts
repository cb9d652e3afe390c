import { useEffect } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

/** Has the screen reader speak `message` when it changes. iOS does not support `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  const { announceToScreenReader } = usePlatform();
  useEffect(() => {
    if (message) announceToScreenReader(message);
  }, [announceToScreenReader, message]);
}
