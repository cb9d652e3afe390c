import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/dimensions';

interface CarouselProps {
  title: string;
  onSeeAll?: () => void;
  /** A few cards: all of them are rendered at once. */
  children: ReactElement[];
}

/** A titled row of cards that scrolls sideways. Renders nothing without cards. */
export function Carousel({ title, onSeeAll, children }: CarouselProps) {
  if (children.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} action={onSeeAll && { label: 'See all', onPress: onSeeAll }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing[12], paddingHorizontal: spacing.screenMargin },
});
