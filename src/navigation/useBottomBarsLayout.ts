import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasQueue } from '@/hooks/useHasQueue';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { sizes, spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import type { StackParamList } from './routes';

const ROUTES_WITHOUT_MINI_PLAYER = new Set<string>([
  'SignIn',
  'EditPlaylist',
  'Video',
] satisfies (keyof StackParamList)[]);

/** Positions the bars that float above a stack route, measured from the window's bottom edge. */
export function useBottomBarsLayout(stackRouteName: string) {
  const insets = useSafeAreaInsets();
  const { isTablet, isShortAndWide, hasPlayerPane } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasQueue = useHasQueue();

  const hasTabs = stackRouteName === 'Tabs' && !isTablet;
  const hasNavigationBar = hasTabs && !isShortAndWide && !isKeyboardVisible;
  const hasMiniPlayer =
    hasQueue &&
    !hasPlayerPane &&
    !isKeyboardVisible &&
    !ROUTES_WITHOUT_MINI_PLAYER.has(stackRouteName);

  const navigationBarHeight = hasNavigationBar ? sizes.navigationBar + insets.bottom : 0;
  const navigationRailWidth = hasTabs && isShortAndWide ? sizes.navigationRail : 0;
  const miniPlayerMargin = hasNavigationBar ? spacing[6] : Math.max(insets.bottom, spacing[12]);
  const miniPlayerHeight = hasMiniPlayer ? sizes.miniPlayer + miniPlayerMargin : 0;
  const coveredHeight = Math.max(navigationBarHeight + miniPlayerHeight, insets.bottom);
  return {
    hasMiniPlayer,
    navigationBarHeight,
    navigationRailWidth,
    miniPlayerMargin,
    coveredHeight,
  };
}
