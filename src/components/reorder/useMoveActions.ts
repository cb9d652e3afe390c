import type { AccessibilityProps } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';

export interface RowPosition {
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Returns the props that let a screen reader move a row, which it cannot drag. */
export function useMoveActions({ index, isLast, onMove }: RowPosition): AccessibilityProps {
  const { announceToScreenReader } = usePlatform();

  return {
    accessibilityActions: [
      ...(index === 0 ? [] : [{ name: 'moveUp', label: 'Move up' }]),
      ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    ],
    onAccessibilityAction({ nativeEvent }) {
      const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
      onMove(index, toIndex);
      announceToScreenReader(`Moved to position ${toIndex + 1}`);
    },
    // Without a handler, VoiceOver's double tap is sent as a touch, which would start a drag.
    onAccessibilityTap: () => announceToScreenReader(`Position ${index + 1}`),
  };
}
