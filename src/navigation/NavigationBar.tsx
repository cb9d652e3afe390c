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

export function NavigationBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isTablet || isKeyboardVisible) return null;

  function selectTab(name: string) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom, paddingLeft, paddingRight }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accentContent' : 'contentSecondary';
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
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
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.containerDefault,
  },
  tab: {
    ...layoutStyles.centerChildren,
    flex: 1,
    height: sizes.navigationBar - sizes.border,
    gap: 1,
  },
  indicator: {
    ...layoutStyles.centerChildren,
    width: 44,
    height: 28,
    borderRadius: radii.medium,
    backgroundColor: colors.containerDefault,
  },
  selectedIndicator: { backgroundColor: colors.accentContainer },
}));
