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
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { gridStyles } from './albumGrid';
import { LetterIndex } from './LetterIndex';
import { useScrollToIndex } from './useScrollToIndex';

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
        ListHeaderComponent={header}
        ListHeaderComponentStyle={isGrid && gridStyles.fullWidth}
        contentContainerStyle={isGrid && gridStyles.grid}
        showsVerticalScrollIndicator={!currentSection}
        onScroll={updateScrolledLetter}
      />
      {currentSection && (
        <LetterIndex
          sections={sections}
          currentSection={currentSection}
          onSelect={scrollToSection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowBesideIndex: { paddingRight: spacing[10] },
  letter: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing[8] },
});
