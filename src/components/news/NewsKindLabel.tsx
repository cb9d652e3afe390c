import type { NewsItem } from '@/api/types';
import { AppText } from '@/components/ui/AppText';

import { NEWS_KIND_LABELS } from './newsLabels';

export function NewsKindLabel({ kind, dateText }: { kind: NewsItem['kind']; dateText?: string }) {
  const label = NEWS_KIND_LABELS[kind];
  return (
    <AppText variant="overline" color={kind === 'release' ? 'accentContent' : 'contentSecondary'}>
      {dateText ? `${label} · ${dateText}` : label}
    </AppText>
  );
}
