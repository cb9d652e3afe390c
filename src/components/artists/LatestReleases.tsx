import { useStore } from 'zustand';

import { Carousel } from '@/components/carousel/Carousel';
import { CoverCard } from '@/components/carousel/CoverCard';
import { indexById } from '@/core/collections/indexById';
import { formatCalendarDate } from '@/core/news/calendarDate';
import { useServices } from '@/hooks/useServices';

const COVER_SIZE = 108;

/** Shows the saved detail of the artist, which the screen refreshes with `useArtistDetail`. */
export function LatestReleases({ artistId }: { artistId: string }) {
  const { artistsStore, linkService } = useServices();
  const detail = useStore(artistsStore, ({ details }) => indexById(details).get(artistId));
  if (!detail) return null;

  return (
    <Carousel title="Latest releases">
      {detail.latestReleases.map((release) => (
        <CoverCard
          key={release.id}
          role="link"
          coverUri={release.coverUrl}
          coverSize={COVER_SIZE}
          title={release.title}
          subtitle={formatCalendarDate(release.releaseDate)}
          onPress={() => linkService.openUrl(release.storeUrl)}
        />
      ))}
    </Carousel>
  );
}
