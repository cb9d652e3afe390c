import Library from 'lucide-react-native/icons/library';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarPlaylists } from '@/components/playlists/SidebarPlaylists';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconContainer } from '@/components/ui/IconContainer';
import { PressableRow } from '@/components/ui/PressableRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import type { TabParamList } from './routes';
import { TABS } from './tabs';

const TAB_HEIGHT = 48;

/** Replaces the navigation bar on a tablet, and stays beside pushed screens. */
export function Sidebar({ selectedTabName }: { selectedTabName: keyof TabParamList }) {
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const { navigate } = useAppNavigation();

  return (
    <ScrollView
      style={styles.sidebar}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <View style={styles.brand}>
        <IconContainer icon={Library} variant="filled" />
        <AppText variant="headlineSmall" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          Otodana
        </AppText>
      </View>
      <View role="tablist">
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedTabName;
          const color = isSelected ? 'accentContent' : 'contentSecondary';
          return (
            <PressableRow
              key={name}
              role="tab"
              aria-selected={isSelected}
              minHeight={TAB_HEIGHT}
              horizontalPadding={spacing[14]}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => navigate('Tabs', { screen: name }, { pop: true })}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant="titleSmall"
                color={color}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {name}
              </AppText>
            </PressableRow>
          );
        })}
      </View>
      <SidebarPlaylists />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  sidebar: {
    flexGrow: 0,
    width: sizes.sidebar,
    borderRightWidth: sizes.border,
    borderRightColor: colors.outlineVariant,
    backgroundColor: colors.containerDefault,
  },
  content: { paddingHorizontal: spacing[12] },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing[8],
    paddingTop: spacing[14],
    paddingBottom: spacing[24],
  },
  tab: { borderRadius: radii.large, overflow: 'hidden' },
  selectedTab: { backgroundColor: colors.accentContainer },
}));
