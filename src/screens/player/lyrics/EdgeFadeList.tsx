import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useMemo, useState, type Ref } from 'react';
import type { LayoutChangeEvent, View, ViewProps, ViewStyle } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { layoutStyles } from '@/theme/layoutStyles';

/** A row is fully opaque this far from the edge of the list. */
export const EDGE_FADE_INSET = 16;

interface ListViewport {
  height: number;
  paddingTop: number;
  scrollOffset: SharedValue<number>;
}

/** Undefined until the list is measured. */
const ListViewportContext = createContext<ListViewport | undefined>(undefined);

interface EdgeFadeCellProps extends ViewProps {
  ref: Ref<View>;
  /** FlashList positions each cell absolutely, below the content's top padding. */
  style: ViewStyle & { top: number };
}

function EdgeFadeCell({ ref, style, onLayout, children }: EdgeFadeCellProps) {
  const viewport = use(ListViewportContext);
  const cellHeight = useSharedValue(0);
  const { top } = style;

  const fadeStyle = useAnimatedStyle(() => {
    if (!viewport) return { opacity: 1 };
    const topInViewport = viewport.paddingTop + top - viewport.scrollOffset.get();
    // How far the cell reaches into the viewport from the nearer edge.
    const overlap = Math.min(topInViewport + cellHeight.get(), viewport.height - topInViewport);
    const opaqueOverlap = Math.min(cellHeight.get() + EDGE_FADE_INSET, viewport.height / 3);
    return {
      opacity: interpolate(
        overlap,
        [opaqueOverlap / 2, opaqueOverlap],
        [0, 1],
        Extrapolation.CLAMP,
      ),
    };
  });

  function handleLayout(event: LayoutChangeEvent) {
    cellHeight.set(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <Animated.View ref={ref} style={[style, fadeStyle]} onLayout={handleLayout}>
      {children}
    </Animated.View>
  );
}

interface EdgeFadeListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  paddingTop: number;
  paddingBottom: number;
}

/** Fades each row as it leaves the list. The backdrop is a gradient, so no overlay could do that. */
export function EdgeFadeList<Item>({
  paddingTop,
  paddingBottom,
  onLayout,
  onScroll,
  ...listProps
}: EdgeFadeListProps<Item>) {
  const [height, setHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const viewport = useMemo(
    () => (height > 0 ? { height, paddingTop, scrollOffset } : undefined),
    [height, paddingTop, scrollOffset],
  );

  return (
    <ListViewportContext value={viewport}>
      <FlashList
        {...listProps}
        CellRendererComponent={EdgeFadeCell}
        contentContainerStyle={{ ...layoutStyles.contentColumn, paddingTop, paddingBottom }}
        showsVerticalScrollIndicator={false}
        onLayout={(event) => {
          setHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        onScroll={(event) => {
          scrollOffset.set(event.nativeEvent.contentOffset.y);
          onScroll?.(event);
        }}
      />
    </ListViewportContext>
  );
}
