import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { applyOpacity } from '@/core/color/hexColor';
import { usePlatform } from '@/hooks/usePlatform';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

import { useBottomBarsLayout } from './useBottomBarsLayout';

const FADE_HEIGHT = spacing[24];

/** Floats the mini player above the route's content, which fades out behind it. */
export function MiniPlayerHost({ stackRouteName }: { stackRouteName: string }) {
  const { Gradient } = usePlatform().components;
  const { screenBackground } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const { hasMiniPlayer, navigationBarHeight, navigationRailWidth, miniPlayerMargin } =
    useBottomBarsLayout(stackRouteName);
  if (!hasMiniPlayer) return null;

  const height = FADE_HEIGHT + sizes.miniPlayer + miniPlayerMargin;
  const left = insets.left + navigationRailWidth;
  return (
    <View style={[styles.host, { left, right: insets.right, height, bottom: navigationBarHeight }]}>
      <View style={styles.fade}>
        <Gradient
          colors={[applyOpacity(screenBackground, 0), screenBackground]}
          locations={[0, FADE_HEIGHT / height]}
          style={layoutStyles.fill}
        />
      </View>
      <View style={styles.miniPlayer}>
        <MiniPlayer />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', paddingTop: FADE_HEIGHT, pointerEvents: 'box-none' },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  miniPlayer: { ...layoutStyles.contentColumn, paddingHorizontal: spacing[12] },
});
