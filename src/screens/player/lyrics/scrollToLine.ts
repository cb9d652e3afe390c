import type { FlashListRef } from '@shopify/flash-list';

import type { TimelineLine } from '@/core/lyrics/lyricsTimeline';

/** The fraction of the list's height at which the focused line is held. */
export const FOCUS_POSITION = 0.42;

/** Moves line `index` to `FOCUS_POSITION`, or higher if the next line would not fit below it. */
export function scrollToLine(list: FlashListRef<TimelineLine>, index: number, animated: boolean) {
  const lineLayout = list.getLayout(index);
  if (!lineLayout) return;

  const viewportHeight = list.getWindowSize().height;
  const freeHeight = viewportHeight - lineLayout.height;
  const nextLineHeight = list.getLayout(index + 1)?.height ?? 0;
  const topInset = Math.max(0, Math.min(freeHeight * FOCUS_POSITION, freeHeight - nextLineHeight));
  const offset = list.getFirstItemOffset() + lineLayout.y - topInset;

  // `scrollToIndex` measures the rows up to a distant line, but it also renders the list several
  // times and restarts a running animation from a stale offset.
  const isDistant = Math.abs(offset - list.getAbsoluteLastScrollOffset()) > viewportHeight;
  if (isDistant) void list.scrollToIndex({ index, viewOffset: -topInset, animated: false });
  else list.scrollToOffset({ offset, animated });
}
