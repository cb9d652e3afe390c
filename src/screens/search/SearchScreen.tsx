import { useDeferredValue, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { FilterChipRow } from '@/components/ui/FilterChipRow';
import { LargeTopAppBar } from '@/components/ui/LargeTopAppBar';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { parseQuery } from '@/core/search/parseQuery';
import { buildSearchIndexes } from '@/core/search/searchLibrary';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { RecentSearches } from './RecentSearches';
import { SearchResultList } from './SearchResultList';
import { SEARCH_CATEGORIES, type SearchFilter } from './searchResultRows';

const MAX_QUERY_LENGTH = 200;
const FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...SEARCH_CATEGORIES] as const;

export function SearchScreen() {
  const { libraryStore, searchStore } = useServices();
  const { hasLargeText, isShortAndWide } = useWindowLayout();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  // The field shows each keystroke before the results for it are computed.
  const query = useDeferredValue(text.trim());

  function changeText(nextText: string) {
    setText(nextText);
    // The chips are hidden without a query, so their choice must not limit the next one.
    if (nextText === '') setFilter('all');
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <LargeTopAppBar title="Search">
          <SearchField
            label="Search your music"
            placeholder={hasLargeText ? 'Songs, artists' : 'Songs, albums, artists, shows'}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onFocus={() => buildSearchIndexes(libraryStore.getState().sources)}
            onChangeText={changeText}
            onSubmitEditing={() => searchStore.getState().addRecentQuery(text)}
            style={[
              layoutStyles.contentColumn,
              styles.field,
              isShortAndWide && styles.fieldBesideTitle,
            ]}
          />
        </LargeTopAppBar>
        {parseQuery(query).length === 0 ? (
          <RecentSearches onSelect={changeText} />
        ) : (
          <>
            <FilterChipRow options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
            <SearchResultList query={query} filter={filter} onFilterChange={setFilter} />
          </>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing[6] },
  fieldBesideTitle: { paddingTop: spacing[6], paddingRight: 0 },
});
