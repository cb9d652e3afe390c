import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import { useServices } from '@/hooks/useServices';

import { scrollToLine } from './scrollToLine';

const SUSPENSION_MS = 3_000;
/** Scroll events this soon after an automatic scroll belong to its animation. */
const AUTOMATIC_SCROLL_WINDOW_MS = 1_200;

/** Keeps the focused line in view, except for `SUSPENSION_MS` after the user scrolls. */
export function useAutoScroll(isEnabled: boolean, viewportSize: { width: number; height: number }) {
  const { lyricsStore, settingsStore } = useServices();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineLine>>(null);
  const automaticScrollAt = useRef<number>(undefined);
  const resumeTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isSuspended, setIsSuspended] = useState(false);

  const resumeAutoScroll = useCallback(() => {
    clearTimeout(resumeTimeoutId.current);
    setIsSuspended(false);
  }, []);

  function suspendAutoScroll() {
    clearTimeout(resumeTimeoutId.current);
    resumeTimeoutId.current = setTimeout(resumeAutoScroll, SUSPENSION_MS);
    setIsSuspended(true);
  }

  function handleScroll() {
    // A screen reader or a mouse wheel scrolls without a drag event.
    const elapsedMs = Date.now() - (automaticScrollAt.current ?? Date.now());
    if (isSuspended || elapsedMs > AUTOMATIC_SCROLL_WINDOW_MS) suspendAutoScroll();
  }

  useEffect(() => () => clearTimeout(resumeTimeoutId.current), []);

  // The text size and the annotation switches change the height of every line.
  const settings = useStore(settingsStore);

  useEffect(() => {
    if (!isEnabled || isSuspended) return;

    function scrollToFocusedLine() {
      const index = lyricsStore.getState().cue?.lineIndex;
      const list = listRef.current;
      if (index === undefined || !list) return;
      scrollToLine(list, index, isAnimated && automaticScrollAt.current !== undefined);
      automaticScrollAt.current = Date.now();
    }

    scrollToFocusedLine();
    return lyricsStore.subscribe(({ cue }, previous) => {
      // Scrolling renders the list, which would otherwise delay the highlight.
      if (cue?.lineIndex !== previous.cue?.lineIndex) requestAnimationFrame(scrollToFocusedLine);
    });
  }, [isAnimated, isEnabled, isSuspended, lyricsStore, settings, viewportSize]);

  return {
    listProps: { ref: listRef, onScroll: handleScroll, onScrollBeginDrag: suspendAutoScroll },
    resumeAutoScroll,
  };
}
