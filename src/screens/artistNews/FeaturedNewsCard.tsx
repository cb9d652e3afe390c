import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { NewsArtwork } from '@/components/news/NewsArtwork';
import { NewsCardTexts } from '@/components/news/NewsCardTexts';
import { describeNewsItem } from '@/components/news/newsLabels';
import { NewsLinkButton } from '@/components/news/NewsLinkButton';
import { useOpenNewsItem } from '@/components/news/useOpenNewsItem';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { formatCalendarDate } from '@/core/news/calendarDate';
import { radii, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

const ARTWORK_HEIGHT = 188;
const COVER_SIZE = 152;
/** With less room for the texts, the button wraps below them. */
const MIN_TEXT_WIDTH = 170;

export function FeaturedNewsCard({ item }: { item: NewsItem }) {
  const openItem = useOpenNewsItem(item.id);
  const { hasLargeText } = useWindowLayout();

  return (
    <Card variant="group" style={styles.card}>
      <PressableScale
        aria-hidden
        accessible={false}
        focusable={false}
        pressedScale={1}
        onPress={openItem}
      >
        <NewsArtwork item={item} coverSize={COVER_SIZE} height={ARTWORK_HEIGHT} />
      </PressableScale>
      <View style={styles.footer}>
        <PressableScale
          aria-label={describeNewsItem(item)}
          onPress={openItem}
          style={[layoutStyles.fillLine, { flexBasis: hasLargeText ? '100%' : MIN_TEXT_WIDTH }]}
        >
          <NewsCardTexts item={item} dateText={formatCalendarDate(item.date)} size="large" />
        </PressableScale>
        <NewsLinkButton item={item} emphasis="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.screenMargin,
    marginBottom: spacing[10],
    borderRadius: radii.extraLarge,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[10],
    paddingHorizontal: spacing[16],
    paddingVertical: spacing[14],
  },
});
