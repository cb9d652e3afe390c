import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScreenList } from '@/components/ui/ScreenList';
import {
  findSectionByItemIndex,
  type LetterSection,
  type SortedList,
} from '@/core/library/sortedList';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { GRID_PADDING, gridStyles } from './albumGrid';
import { LetterIndex } from './LetterIndex';
import { useScrollToIndex } from './useScrollToIndex';

/** Widens the right screen margin to the touch target of the letter index. */
const INDEX_PADDING = sizes.touchTarget - spacing.screenMargin;

export interface IndexedListProps<Item> {
  list: SortedList<Item>;
  header: ReactElement;
  /** More than one column makes a grid, which has no letter headers. */
  columnCount?: number;
  renderItem: (item: Item) => ReactElement;
}

function LetterHeader({ letter }: { letter: string }) {
  return (
    <AppText role="heading" variant="labelMedium" color="contentSecondary" style={styles.letter}>
      {letter}
    </AppText>
  );
}

/** A list with letter headers and the letter index, where `list` has sections. */
export function IndexedList<Item extends { id: string }>({
  list: { items, sections },
  header,
  columnCount = 1,
  renderItem,
}: IndexedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollToIndex = useScrollToIndex(listRef);
  const [scrolledLetter, setScrolledLetter] = useState<string>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const currentSection = sections.find(({ letter }) => letter === scrolledLetter) ?? sections[0];
  const headerLetters = new Map(sections.map(({ startIndex, letter }) => [startIndex, letter]));
  const isGrid = columnCount > 1;
  useScrollToTop(listRef);

  function updateScrolledLetter() {
    const itemIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    setScrolledLetter(findSectionByItemIndex(sections, itemIndex + columnCount - 1)?.letter);
  }

  function scrollToSection({ letter, startIndex }: LetterSection) {
    setScrolledLetter(letter);
    scrollToIndex(startIndex);
  }

  function renderRow(item: Item, index: number) {
    const letter = headerLetters.get(index);
    return (
      <View style={currentSection && styles.rowBesideIndex}>
        {letter ? <LetterHeader letter={letter} /> : null}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <ScreenList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        getItemType={(_, index) => (headerLetters.has(index) ? 'firstOfSection' : 'item')}
        renderItem={({ item, index }) => (isGrid ? renderItem(item) : renderRow(item, index))}
        ListHeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListHeaderComponentStyle={isGrid && gridStyles.fullWidth}
        contentContainerStyle={
          isGrid && [gridStyles.grid, currentSection && styles.gridBesideIndex]
        }
        showsVerticalScrollIndicator={!currentSection}
        onScroll={updateScrolledLetter}
      />
      {currentSection && (
        <LetterIndex
          sections={sections}
          currentSection={currentSection}
          topInset={headerHeight}
          onSelect={scrollToSection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of a row's menu button extends 6 into the margin.
  rowBesideIndex: { paddingRight: INDEX_PADDING + spacing[6] },
  gridBesideIndex: { paddingRight: GRID_PADDING + INDEX_PADDING },
  letter: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing[8] },
});
