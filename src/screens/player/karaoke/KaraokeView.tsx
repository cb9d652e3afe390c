import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { KaraokeAppBar } from './KaraokeAppBar';
import { KaraokeControls } from './KaraokeControls';
import { KaraokeLyrics } from './KaraokeLyrics';

/** In a lower landscape window, controls under the lyrics would leave room for one line. */
const STACKED_LAYOUT_MIN_HEIGHT = 500;
const SIDE_CONTROLS_WIDTH = 370;

export function KaraokeView() {
  const insets = useSafeAreaInsets();
  const { height, isLandscape } = useWindowLayout();
  const isSideBySide = isLandscape && height < STACKED_LAYOUT_MIN_HEIGHT;
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing[12] };

  return (
    <View style={[layoutStyles.fill, insetStyle]}>
      <KaraokeAppBar />
      <View style={[layoutStyles.fill, isSideBySide && styles.sideBySide]}>
        <KaraokeLyrics />
        <KaraokeControls style={isSideBySide ? styles.sideControls : styles.bottomControls} />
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
