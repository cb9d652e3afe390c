import type { FlashListProps } from '@shopify/flash-list';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BackButton } from '@/components/ui/BackButton';
import { DetailTopAppBar } from '@/components/ui/DetailTopAppBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useWindowLayout } from '@/theme/useWindowLayout';

/** The height of the hero that is still visible when the bar starts to fade in, and half-way. */
const REMAINING_HERO_HEIGHT = { fadeStart: 190, fadeMiddle: 160 };

interface ArtistLayoutProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  name: string;
  heroHeight: number;
  onShare: (() => void) | undefined;
}

/** A full-width list whose bar floats over the hero, and becomes opaque as that scrolls away. */
export function ArtistLayout<Item>({
  name,
  heroHeight,
  onShare,
  ...listProps
}: ArtistLayoutProps<Item>) {
  const { isTablet } = useWindowLayout();
  const scrollOffset = useSharedValue(0);
  const [isOverHero, setIsOverHero] = useState(true);
  const buttonVariant = isOverHero ? 'scrim' : undefined;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.set(nativeEvent.contentOffset.y);
    setIsOverHero(nativeEvent.contentOffset.y < heroHeight - REMAINING_HERO_HEIGHT.fadeMiddle);
  }

  return (
    <Screen statusBarStyle={isOverHero && !isTablet ? 'light-content' : undefined}>
      <DetailTopAppBar
        title={name}
        scrollOffset={scrollOffset}
        fadeStartOffset={heroHeight - REMAINING_HERO_HEIGHT.fadeStart}
        leading={<BackButton variant={buttonVariant} />}
        actions={
          onShare && (
            <IconButton icon={Share2} label="Share" variant={buttonVariant} onPress={onShare} />
          )
        }
      />
      <ScreenList {...listProps} contentContainerStyle={styles.content} onScroll={handleScroll} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
});
