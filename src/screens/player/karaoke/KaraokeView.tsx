import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerLayout } from '@/screens/player/layouts/usePlayerLayout';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { KaraokeAppBar } from './KaraokeAppBar';
import { KaraokeControls } from './KaraokeControls';
import { KaraokeLyrics } from './KaraokeLyrics';

const SIDE_CONTROLS_WIDTH = 370;

export function KaraokeView() {
  const insets = useSafeAreaInsets();
  const { isPhoneLandscape, paddingBottom } = usePlayerLayout();

  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top, paddingBottom }]}>
      <KaraokeAppBar />
      <View style={[layoutStyles.fill, isPhoneLandscape && styles.sideBySide]}>
        <KaraokeLyrics />
        <KaraokeControls style={isPhoneLandscape ? styles.sideControls : styles.bottomControls} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  sideControls: { alignSelf: 'center', width: SIDE_CONTROLS_WIDTH },
  bottomControls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingTop: spacing[12],
  },
});
