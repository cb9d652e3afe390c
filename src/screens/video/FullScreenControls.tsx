import { useState, type ReactNode } from 'react';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { applyOpacity } from '@/core/color/hexColor';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { motion } from '@/theme/effects';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

import { CloseVideoButton } from './CloseVideoButton';
import { useControlsVisibility } from './useControlsVisibility';
import { VideoSeekBar } from './VideoSeekBar';
import { VideoTransport } from './VideoTransport';

const FADE_TIMING = { duration: motion.durationsMs.sheetClose };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Overlays the picture. A tap beside the controls shows or hides them. */
export function FullScreenControls({ heading }: { heading: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { videoStore, platform } = useServices();
  const { Gradient } = platform.components;
  const isPlaying = useStore(videoStore, (state) => state.status === 'ready' && state.isPlaying);
  // The seek gesture cancels the touch that `touchHandlers` track.
  const [isSeeking, setIsSeeking] = useState(false);
  const { isVisible, toggleControls, togglePinnedControls, touchHandlers } = useControlsVisibility(
    isPlaying && !isSeeking,
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View style={StyleSheet.absoluteFill} {...touchHandlers}>
      <StatusBar animated hidden />
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
        {/* The scrim alone leaves small text below a contrast of 4.5 on a white picture. */}
        <Gradient
          colors={[colors.scrim, applyOpacity(colors.videoBackground, 0), colors.scrim]}
          style={layoutStyles.fill}
        />
      </Animated.View>
      <Pressable
        role="button"
        aria-label={isVisible ? 'Hide controls' : 'Show controls'}
        // TalkBack sends the action, and VoiceOver the tap.
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={togglePinnedControls}
        onAccessibilityTap={togglePinnedControls}
        onPress={toggleControls}
        style={[StyleSheet.absoluteFill, !isVisible && styles.aboveControls]}
      />
      <Animated.View
        aria-hidden={!isVisible}
        pointerEvents="box-none"
        style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }, fadeStyle]}
      >
        <View style={styles.topRow}>
          <CloseVideoButton />
          <View style={layoutStyles.fill}>{heading}</View>
        </View>
        <VideoTransport />
        <VideoSeekBar onDraggingChange={setIsSeeking} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scrim: { backgroundColor: colors.scrim },
  aboveControls: { zIndex: 1 },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.playerMargin,
    paddingVertical: spacing[16],
  },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[8], marginLeft: -spacing[12] },
}));
