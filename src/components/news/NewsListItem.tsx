import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { formatCalendarDate } from '@/core/news/calendarDate';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { NewsKindLabel } from './NewsKindLabel';
import { describeNewsItem } from './newsLabels';
import { NewsThumbnail } from './NewsThumbnail';
import { useOpenNewsItem } from './useOpenNewsItem';

const ROW_HEIGHT = 80;

export const NewsListItem = memo(function NewsListItem({ item }: { item: NewsItem }) {
  const openItem = useOpenNewsItem(item.id);
  return (
    <PressableRow aria-label={describeNewsItem(item)} minHeight={ROW_HEIGHT} onPress={openItem}>
      <NewsThumbnail item={item} />
      <View style={layoutStyles.fill}>
        <NewsKindLabel kind={item.kind} />
        <AppText variant="titleSmall" numberOfLines={1} style={styles.title}>
          {item.title}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="bodySmall" color="contentSecondary" numberOfLines={1}>
            {item.artistName} ·
          </AppText>
          <AppText variant="bodySmall" color="contentSecondary">
            {formatCalendarDate(item.date)}
          </AppText>
        </View>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="contentSecondary" />
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  title: { marginTop: spacing[2] },
  // After a long artist name, the date wraps instead of being truncated.
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[4] },
});
