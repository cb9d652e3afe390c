import { StyleSheet } from 'react-native';

import type { NewsItem } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/dimensions';

import { NewsKindLabel } from './NewsKindLabel';

const TITLE_PROPS_BY_SIZE = {
  small: { variant: 'titleSmall', numberOfLines: 1 },
  large: { variant: 'titleLarge', numberOfLines: 2 },
} as const;

interface NewsCardTextsProps {
  item: NewsItem;
  dateText: string;
  size: keyof typeof TITLE_PROPS_BY_SIZE;
}

export function NewsCardTexts({ item, dateText, size }: NewsCardTextsProps) {
  return (
    <>
      <NewsKindLabel kind={item.kind} dateText={dateText} />
      <AppText {...TITLE_PROPS_BY_SIZE[size]} style={styles.title}>
        {item.title}
      </AppText>
      <AppText variant="bodySmall" color="contentSecondary" numberOfLines={1}>
        {item.artistName}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing[2] },
});
