import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

import { coalesceCalls } from '@/core/async/coalesceCalls';

// Without it, rounding can leave the previous row as the first visible one.
const VIEW_OFFSET = 1;

/** A jump renders several screens of rows, so a drag skips the targets that it passes during one. */
export function useScrollToIndex<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const targetIndexRef = useRef(0);
  const requestScrollRef = useRef<() => Promise<void>>(undefined);

  return (index: number): void => {
    targetIndexRef.current = index;
    requestScrollRef.current ??= coalesceCalls(async () =>
      listRef.current?.scrollToIndex({
        index: targetIndexRef.current,
        viewOffset: VIEW_OFFSET,
        animated: false,
      }),
    );
    void requestScrollRef.current();
  };
}
