import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Carousel } from '@/components/carousel/Carousel';
import { NewsCardTexts } from '@/components/news/NewsCardTexts';
import { describeNewsItem } from '@/components/news/newsLabels';
import { NewsThumbnail } from '@/components/news/NewsThumbnail';
import { useOpenNewsItem } from '@/components/news/useOpenNewsItem';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { formatShortCalendarDate } from '@/core/news/calendarDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useNewsFeed } from '@/hooks/useNewsFeed';
import { sizes, spacing } from '@/theme/dimensions';

const MAX_CARD_COUNT = 8;
/** A card widens for a date that includes its year. */
const CARD_WIDTH_RANGE = { minWidth: 260, maxWidth: 280 };

function CompactNewsCard({ item, dateText }: { item: NewsItem; dateText: string }) {
  const openItem = useOpenNewsItem(item.id);
  return (
    <PressableScale aria-label={describeNewsItem(item)} onPress={openItem}>
      <Card style={styles.card}>
        <NewsThumbnail item={item} />
        <View style={styles.texts}>
          <NewsCardTexts item={item} dateText={dateText} size="small" />
        </View>
      </Card>
    </PressableScale>
  );
}

export function NewsCarousel() {
  const navigation = useAppNavigation();
  const items = useNewsFeed().slice(0, MAX_CARD_COUNT);
  const currentHour = useCurrentHour();

  return (
    <Carousel
      title="New from artists you follow"
      onSeeAll={() => navigation.navigate('ArtistNews')}
    >
      {items.map((item) => (
        <CompactNewsCard
          key={item.id}
          item={item}
          dateText={formatShortCalendarDate(item.date, currentHour)}
        />
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_WIDTH_RANGE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    padding: spacing[12] - sizes.border,
  },
  texts: { flexShrink: 1 },
});
