import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableRow } from '@/components/ui/PressableRow';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

function RecentQueryRow({ query, onPress }: { query: string; onPress: () => void }) {
  const { searchStore } = useServices();
  const removeButton = (
    <IconButton
      icon={X}
      label={`Remove ${query} from recent searches`}
      size={sizes.iconBar}
      iconSize={sizes.iconSmall}
      color="contentSecondary"
      onPress={() => searchStore.getState().removeRecentQuery(query)}
    />
  );

  return (
    <PressableRow minHeight={sizes.menuRow} onPress={onPress} trailing={removeButton}>
      <Icon icon={History} color="contentSecondary" />
      <AppText numberOfLines={1} style={layoutStyles.fill}>
        {query}
      </AppText>
    </PressableRow>
  );
}

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { recentQueries, clearRecentQueries } = useStore(useServices().searchStore);

  if (recentQueries.length === 0) {
    return (
      <ScrollableContent>
        <StatusView
          icon={Search}
          title="Search your music"
          message="Find songs, albums, artists, playlists and theme songs, even offline."
        />
      </ScrollableContent>
    );
  }
  return (
    <ScrollableContent>
      <SectionHeader
        title="Recent searches"
        action={{ label: 'Clear', onPress: clearRecentQueries }}
      />
      {recentQueries.map((query) => (
        <RecentQueryRow key={query} query={query} onPress={() => onSelect(query)} />
      ))}
    </ScrollableContent>
  );
}
