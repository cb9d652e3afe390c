import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerLayout } from '@/screens/player/layouts/usePlayerLayout';
import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { KaraokeAppBar } from './KaraokeAppBar';
import { KaraokeControls } from './KaraokeControls';
import { KaraokeLyrics } from './KaraokeLyrics';

const SIDE_CONTROLS_MIN_WIDTH = 310;
const SIDE_CONTROLS_MAX_WIDTH = 390;

export function KaraokeView() {
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape, safeWidth, paddingBottom } = usePlayerLayout();
  const controlsWidth = isPhoneLandscape
    ? clamp(safeWidth / 2, SIDE_CONTROLS_MIN_WIDTH, SIDE_CONTROLS_MAX_WIDTH)
    : Math.min(safeWidth, sizes.dialogWidth);

  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top, paddingBottom }]}>
      <KaraokeAppBar />
      <View style={[layoutStyles.fill, isPhoneLandscape && styles.sideBySide]}>
        <KaraokeLyrics />
        <KaraokeControls width={controlsWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
