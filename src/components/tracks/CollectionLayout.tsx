import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailTopAppBar } from '@/components/ui/DetailTopAppBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { usePlatform } from '@/hooks/usePlatform';
import { sizes } from '@/theme/dimensions';
import { createDetailGradient } from '@/theme/gradients';
import { useTheme } from '@/theme/useTheme';

const BAR_FADE_START_OFFSET = 24;

interface CollectionLayoutProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  /** Fades into the app bar as the header scrolls away. */
  title: string;
  seedColor?: string;
  actions?: ReactNode;
}

/** A whole album or playlist screen. Pass a `CollectionHeader` as `ListHeaderComponent`. */
export function CollectionLayout<Item>({
  title,
  seedColor,
  actions,
  ...listProps
}: CollectionLayoutProps<Item>) {
  const { Gradient } = usePlatform().components;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const scrollingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));

  const background = (
    <Animated.View style={scrollingStyle}>
      <Gradient {...createDetailGradient(seedColor, theme)} style={styles.gradient} />
    </Animated.View>
  );

  return (
    <Screen background={background}>
      <DetailTopAppBar
        title={title}
        actions={actions}
        scrollOffset={scrollOffset}
        fadeStartOffset={BAR_FADE_START_OFFSET}
      />
      <ScreenList
        ListHeaderComponentStyle={{ paddingTop: insets.top + sizes.appBar }}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { height: sizes.detailGradient },
});
