import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 3_000;

/** While `canHide` is true, hides the controls `HIDE_DELAY_MS` after the last touch. */
export function useControlsVisibility(canHide: boolean) {
  const [mode, setMode] = useState<'timed' | 'pinned' | 'hidden'>('timed');
  const [isTouched, setIsTouched] = useState(false);
  if (!canHide && mode === 'hidden') setMode('timed');

  useEffect(() => {
    if (!canHide || isTouched || mode !== 'timed') return;
    const timeoutId = setTimeout(() => setMode('hidden'), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canHide, isTouched, mode]);

  return {
    isVisible: mode !== 'hidden',
    toggleControls: () => setMode(mode === 'hidden' ? 'timed' : 'hidden'),
    /** For a screen reader, with which reaching a control takes longer than the delay. */
    togglePinnedControls: () => setMode(mode === 'hidden' ? 'pinned' : 'hidden'),
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    },
  };
}
