import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { sizes, spacing } from '@/theme/dimensions';

import { HighlightedText } from './HighlightedText';

interface NavigationListItemProps {
  'aria-label': string;
  artwork: ReactNode;
  title: string;
  highlight?: string;
  /** The lines under the title. */
  children: ReactNode;
  onPress: () => void;
}

/** The layout of a row that opens an album or an artist. */
export function NavigationListItem({
  artwork,
  title,
  highlight,
  children,
  ...rowProps
}: NavigationListItemProps) {
  return (
    <PressableRow {...rowProps}>
      {artwork}
      <View style={styles.texts}>
        <HighlightedText text={title} highlight={highlight} variant="titleSmall" />
        {children}
      </View>
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={sizes.iconSmall} color="contentSecondary" />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing[2] },
  chevron: { paddingRight: spacing[6] },
});
