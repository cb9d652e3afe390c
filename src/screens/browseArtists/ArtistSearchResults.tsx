import Search from 'lucide-react-native/icons/search';

import type { Artist } from '@/api/types';
import { ErrorView } from '@/components/ui/ErrorView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';

import { StoreArtistList } from './StoreArtistList';
import { useArtistSearch } from './useArtistSearch';
import { useArtistSuggestions } from './useArtistSuggestions';

function ArtistSuggestions({ storeArtists }: { storeArtists: Artist[] }) {
  const { libraryArtists, otherArtists } = useArtistSuggestions(storeArtists);
  return (
    <StoreArtistList
      sections={[
        { title: 'In your library', artists: libraryArtists },
        { title: 'On the store', artists: otherArtists },
      ]}
    />
  );
}

function NoArtists({ query }: { query: string }) {
  return (
    <ScreenScrollView>
      {query === '' ? (
        <StatusView icon={Search} title="No artists yet" message="Check again in a while." />
      ) : (
        <StatusView
          icon={Search}
          title={`No results for “${query}”`}
          message="Check the spelling, or try part of the name."
        />
      )}
    </ScreenScrollView>
  );
}

export function ArtistSearchResults({ query }: { query: string }) {
  const { search, retrySearch } = useArtistSearch(query);

  if (search.status === 'loading') return <SkeletonList variant="artist" />;
  if (search.status === 'failed') {
    return (
      <ScreenScrollView>
        <ErrorView onRetry={retrySearch} />
      </ScreenScrollView>
    );
  }
  if (search.artists.length === 0) return <NoArtists query={search.query} />;
  if (search.query === '') return <ArtistSuggestions storeArtists={search.artists} />;
  return (
    <StoreArtistList
      key={search.query}
      sections={[{ title: 'Artists', artists: search.artists }]}
      highlight={search.query}
    />
  );
}
