import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppBarLayout, type AppBarControls } from './AppBarLayout';
import { AppBarTitle } from './TopAppBar';

const FADE_DISTANCE = 60;

interface DetailTopAppBarProps extends AppBarControls {
  title: string;
  scrollOffset: SharedValue<number>;
  /** The `scrollOffset` at which the background and title begin to fade in. */
  fadeStartOffset: number;
}

/** Overlays a scrolling header, and takes over its title as that scrolls out of view. */
export function DetailTopAppBar({
  title,
  scrollOffset,
  fadeStartOffset,
  ...controls
}: DetailTopAppBarProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeStartOffset, fadeStartOffset + FADE_DISTANCE],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View style={styles.overlay}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <AppBarLayout {...controls}>
        <Animated.View aria-hidden style={fadeStyle}>
          <AppBarTitle title={title} />
        </Animated.View>
      </AppBarLayout>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    borderBottomWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.screenBackground,
  },
}));
