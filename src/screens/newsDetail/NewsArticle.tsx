import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { NewsItem } from '@/api/types';
import { getArtistThumbnailUri } from '@/components/artists/getArtistThumbnailUri';
import { LatestReleases } from '@/components/artists/LatestReleases';
import { StoreArtistListItem } from '@/components/artists/StoreArtistListItem';
import { NewsArtwork } from '@/components/news/NewsArtwork';
import { NewsKindLabel } from '@/components/news/NewsKindLabel';
import { NewsLinkButton } from '@/components/news/NewsLinkButton';
import { NewsListItem } from '@/components/news/NewsListItem';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { indexById } from '@/core/collections/indexById';
import { formatCalendarDate } from '@/core/news/calendarDate';
import { useArtistDetail } from '@/hooks/useArtistDetail';
import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

const ARTWORK_HEIGHT = 240;
const COVER_SIZE = 192;
const MAX_RELATED_ITEM_COUNT = 5;

export function NewsArticle({ item, feedItems }: { item: NewsItem; feedItems: NewsItem[] }) {
  const { artistId, artistName } = item;
  const { isTablet } = useWindowLayout();
  const followedArtist = useStore(useServices().artistsStore, ({ followedArtists }) =>
    indexById(followedArtists).get(artistId),
  );
  const artist = useArtistDetail(artistId) ?? followedArtist;
  const relatedItems = feedItems
    .filter((feedItem) => feedItem.artistId === artistId && feedItem !== item)
    .slice(0, MAX_RELATED_ITEM_COUNT);

  return (
    <>
      <View style={isTablet && styles.insetArtwork}>
        <NewsArtwork item={item} coverSize={COVER_SIZE} height={ARTWORK_HEIGHT} />
      </View>
      <View style={styles.article}>
        <View style={styles.texts}>
          <NewsKindLabel kind={item.kind} dateText={formatCalendarDate(item.date)} />
          <AppText role="heading" variant="headlineSmall">
            {item.title}
          </AppText>
          {item.body ? (
            <AppText selectable color="contentSecondary">
              {item.body}
            </AppText>
          ) : null}
        </View>
        <NewsLinkButton item={item} emphasis="primary" />
      </View>
      <Divider style={styles.divider} />
      <StoreArtistListItem
        id={artistId}
        name={artistName}
        imageUri={getArtistThumbnailUri(artist)}
      />
      <Divider style={styles.divider} />
      {relatedItems.length > 0 && <SectionHeader title={`More from ${artistName}`} />}
      {relatedItems.map((relatedItem) => (
        <NewsListItem key={relatedItem.id} item={relatedItem} />
      ))}
      <LatestReleases artistId={artistId} />
    </>
  );
}

const styles = StyleSheet.create({
  insetArtwork: {
    overflow: 'hidden',
    marginHorizontal: spacing.screenMargin,
    borderRadius: radii.extraLarge,
  },
  article: {
    alignItems: 'flex-start',
    gap: spacing[16],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[20],
    paddingBottom: spacing[16],
  },
  texts: { alignSelf: 'stretch', gap: spacing[6] },
  divider: { marginHorizontal: spacing.screenMargin, marginVertical: spacing[4] },
});
