import Search from 'lucide-react-native/icons/search';
import { ScrollView, StyleSheet } from 'react-native';

import { RoundedButton } from '@/components/ui/RoundedButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/dimensions';

interface SuggestedQueriesProps {
  queries: string[];
  onSelect: (query: string) => void;
}

export function SuggestedQueries({ queries, onSelect }: SuggestedQueriesProps) {
  if (queries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Find artists from this phone" style={styles.header} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {queries.map((query) => (
          <RoundedButton
            key={query}
            label={query}
            aria-label={`Search for ${query}`}
            icon={Search}
            variant="outlined"
            size="small"
            onPress={() => onSelect(query)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing[6] },
  content: {
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[4],
  },
});
