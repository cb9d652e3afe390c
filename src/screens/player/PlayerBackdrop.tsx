import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { usePlatform } from '@/hooks/usePlatform';
import { darkColors } from '@/theme/colors';
import { createLyricsGradient, createNowPlayingGradient } from '@/theme/gradients';
import { layoutStyles } from '@/theme/layoutStyles';

import { CrossFade } from './CrossFade';

/** The gradient in the current cover's color. `isDimmed` gives lyrics the contrast that they need. */
export function PlayerBackdrop({ isDimmed = false }: { isDimmed?: boolean }) {
  const { Gradient } = usePlatform().components;
  const seedColor = useCurrentTrack()?.seedColor;
  const gradientStops = useMemo(
    () => (isDimmed ? createLyricsGradient(seedColor) : createNowPlayingGradient(seedColor)),
    [isDimmed, seedColor],
  );

  return (
    <View style={styles.backdrop}>
      <CrossFade
        value={gradientStops}
        renderValue={(stops) => <Gradient {...stops} style={layoutStyles.fill} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: darkColors.playerBackground },
});
