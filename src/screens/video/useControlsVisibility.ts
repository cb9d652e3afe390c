import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 3_000;

/** Hides the controls of a playing clip once they have not been touched for `HIDE_DELAY_MS`. */
export function useControlsVisibility(isPlaying: boolean) {
  const [mode, setMode] = useState<'timed' | 'pinned' | 'hidden'>('timed');
  const [isTouched, setIsTouched] = useState(false);
  if (!isPlaying && mode === 'hidden') setMode('timed');

  useEffect(() => {
    if (!isPlaying || isTouched || mode !== 'timed') return;
    const timeoutId = setTimeout(() => setMode('hidden'), HIDE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, isTouched, mode]);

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
