import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { useListContentStyle } from './useListContentStyle';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualized counterpart of `ScrollableContent`. */
export function ScreenList<Item>({ contentContainerStyle, ...listProps }: ScreenListProps<Item>) {
  const listContentStyle = useListContentStyle();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list scrolls past a new first row, and follows a row that moves.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      contentContainerStyle={[listContentStyle, contentContainerStyle]}
    />
  );
}
