import { FlatList, View } from 'react-native';

import type { Artist, NewsItem } from '@/api/types';
import { getArtistThumbnailUri } from '@/components/artists/getArtistThumbnailUri';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { PressableScale } from '@/components/ui/PressableScale';
import { getArtistsOfItems, getRecentItems } from '@/core/news/recentNews';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useFollowedArtists } from '@/hooks/useFollowedArtists';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

export const ARTIST_IMAGE_SIZE = 56;
const ITEM_WIDTH = 64;

function FollowedArtist({ artist, hasRecentNews }: { artist: Artist; hasRecentNews: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const width = ITEM_WIDTH * Math.min(useWindowLayout().fontScale, BAR_MAX_FONT_SCALE);

  return (
    <PressableScale
      aria-label={hasRecentNews ? `${artist.name}, news this week` : artist.name}
      onPress={() =>
        navigation.navigate('Artist', { artistName: artist.name, artistId: artist.id })
      }
      style={[styles.item, { width }]}
    >
      <View style={[styles.ring, hasRecentNews && styles.activeRing]}>
        <Artwork uri={getArtistThumbnailUri(artist)} size={ARTIST_IMAGE_SIZE} radius="full" />
      </View>
      <AppText
        variant="labelMedium"
        color={hasRecentNews ? 'contentPrimary' : 'contentSecondary'}
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {artist.name}
      </AppText>
    </PressableScale>
  );
}

/** The artists with an item this week come first. */
export function FollowedArtists({ items }: { items: NewsItem[] }) {
  const styles = useStyles();
  const artists = useFollowedArtists();
  const recentArtists = getArtistsOfItems(getRecentItems(items, useCurrentHour()), artists);

  return (
    <FlatList
      horizontal
      data={[...new Set([...recentArtists, ...artists])]}
      renderItem={({ item, index }) => (
        <FollowedArtist artist={item} hasRecentNews={index < recentArtists.length} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { flexGrow: 0 },
  listContent: {
    gap: spacing[8],
    paddingHorizontal: spacing[16],
    paddingTop: spacing[4],
    paddingBottom: spacing[16],
  },
  item: { minWidth: ITEM_WIDTH, gap: spacing[4] },
  ring: {
    alignSelf: 'center',
    padding: spacing[2],
    borderWidth: spacing[2],
    borderColor: colors.screenBackground,
    borderRadius: radii.full,
  },
  activeRing: { borderColor: colors.progressIndicator },
}));
