import Search from 'lucide-react-native/icons/search';

import type { Artist } from '@/api/types';
import { ErrorView } from '@/components/ui/ErrorView';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';

import { StoreArtistList } from './StoreArtistList';
import { SuggestedQueries } from './SuggestedQueries';
import { useArtistSearch } from './useArtistSearch';
import { useArtistSuggestions } from './useArtistSuggestions';

interface ArtistSuggestionsProps {
  storeArtists: Artist[];
  onSelectQuery: (query: string) => void;
}

function ArtistSuggestions({ storeArtists, onSelectQuery }: ArtistSuggestionsProps) {
  const { libraryArtists, otherArtists, suggestedQueries } = useArtistSuggestions(storeArtists);
  return (
    <StoreArtistList
      header={<SuggestedQueries queries={suggestedQueries} onSelect={onSelectQuery} />}
      sections={[
        { title: 'In your library', artists: libraryArtists },
        { title: 'On the store', artists: otherArtists },
      ]}
    />
  );
}

function NoArtists({ query }: { query: string }) {
  return (
    <ScrollableContent>
      {query === '' ? (
        <StatusView icon={Search} title="No artists yet" message="Check again in a while." />
      ) : (
        <StatusView
          icon={Search}
          title={`No results for “${query}”`}
          message="Check the spelling, or try part of the name."
        />
      )}
    </ScrollableContent>
  );
}

interface ArtistSearchResultsProps {
  query: string;
  onSelectQuery: (query: string) => void;
}

export function ArtistSearchResults({ query, onSelectQuery }: ArtistSearchResultsProps) {
  const { search, retrySearch } = useArtistSearch(query);

  if (search.status === 'loading') return <SkeletonList variant="artist" />;
  if (search.status === 'failed') {
    return (
      <ScrollableContent>
        <ErrorView onRetry={retrySearch} />
      </ScrollableContent>
    );
  }
  if (search.artists.length === 0) return <NoArtists query={search.query} />;
  if (search.query === '') {
    return <ArtistSuggestions storeArtists={search.artists} onSelectQuery={onSelectQuery} />;
  }
  return (
    <StoreArtistList
      key={search.query}
      sections={[{ title: 'Artists', artists: search.artists }]}
      highlight={search.query}
    />
  );
}
