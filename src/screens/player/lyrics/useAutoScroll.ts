import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';
import { useServices } from '@/hooks/useServices';

/** The part of the list's height at which the focused line is held. */
export const FOCUS_POSITION = 0.42;

const SUSPENSION_MS = 3_000;
/** Scroll events this soon after an automatic scroll belong to its animation. */
const AUTOMATIC_SCROLL_WINDOW_MS = 1_200;

/** Keeps the focused line in view, except for 3 s after the user scrolls. */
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

  // A screen reader or a mouse wheel scrolls without a drag event.
  function handleScroll() {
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
      if (index === undefined) return;
      const lineHeight = listRef.current?.getLayout(index)?.height ?? 0;
      void listRef.current?.scrollToIndex({
        index,
        viewPosition: lineHeight < viewportSize.height ? FOCUS_POSITION : 0,
        animated: isAnimated && automaticScrollAt.current !== undefined,
      });
      automaticScrollAt.current = Date.now();
    }

    scrollToFocusedLine();
    return lyricsStore.subscribe((state, previous) => {
      if (state.cue?.lineIndex !== previous.cue?.lineIndex) scrollToFocusedLine();
    });
  }, [isAnimated, isEnabled, isSuspended, lyricsStore, settings, viewportSize]);

  return {
    listProps: { ref: listRef, onScroll: handleScroll, onScrollBeginDrag: suspendAutoScroll },
    resumeAutoScroll,
  };
}
