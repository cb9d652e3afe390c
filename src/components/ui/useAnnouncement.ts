import { use, useEffect } from 'react';

import { usePlatform } from '@/hooks/usePlatform';

import { ScreenVisibilityContext } from './ScreenVisibilityContext';

/** Has the screen reader speak `message` when it appears. iOS does not support `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  const { announceToScreenReader } = usePlatform();
  const isVisible = use(ScreenVisibilityContext);
  useEffect(() => {
    if (message && isVisible) announceToScreenReader(message);
  }, [announceToScreenReader, message, isVisible]);
}
