import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { TABS } from './tabs';

/** The tabs of a phone: a bar at the bottom, or in landscape a rail at the left edge. */
export function NavigationBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isTablet, isShortAndWide: isRail } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isTablet || (isKeyboardVisible && !isRail)) return null;

  function selectTab(name: string) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  const { top: paddingTop, bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
  const edgeStyle = isRail ? [styles.rail, { paddingTop }] : [styles.bar, { paddingRight }];
  return (
    <View role="tablist" style={[styles.container, edgeStyle, { paddingBottom, paddingLeft }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accentContent' : 'contentSecondary';
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
            onPress={() => selectTab(name)}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} color={color} />
            </View>
            <AppText variant="labelSmall" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.containerDefault,
  },
  bar: { right: 0, flexDirection: 'row', borderTopWidth: sizes.border },
  rail: { top: 0, borderRightWidth: sizes.border },
  tab: { ...layoutStyles.centerChildren, flex: 1, gap: 1 },
  barTab: { height: sizes.navigationBar - sizes.border },
  railTab: { width: sizes.navigationRail - sizes.border },
  indicator: {
    ...layoutStyles.centerChildren,
    width: 44,
    height: 28,
    borderRadius: radii.medium,
    backgroundColor: colors.containerDefault,
  },
  selectedIndicator: { backgroundColor: colors.accentContainer },
}));
