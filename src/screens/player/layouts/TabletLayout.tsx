import { StyleSheet, View } from 'react-native';

import { PlayerActionBar } from '@/screens/player/controls/PlayerActionBar';
import { ShareAndQueueButtons } from '@/screens/player/controls/ShareAndQueueButtons';
import { TransportControls } from '@/screens/player/controls/TransportControls';
import { DragToCloseArea } from '@/screens/player/DragToCloseArea';
import { LyricSizeStepper } from '@/screens/player/lyrics/LyricSizeStepper';
import { LyricsView } from '@/screens/player/lyrics/LyricsView';
import { PlayerCover } from '@/screens/player/PlayerCover';
import { PlayerTopBar } from '@/screens/player/PlayerTopBar';
import { TrackDetails } from '@/screens/player/TrackDetails';
import { spacing } from '@/theme/dimensions';

import { usePlayerLayout } from './usePlayerLayout';

const CONTROLS_WIDTH_RATIO = 0.45;
const CONTROLS_MIN_WIDTH = 320;
const CONTROLS_MAX_WIDTH = 480;
/** The top bar, the controls below the cover and their margins, at the default text size. */
const HEIGHT_WITHOUT_COVER = 360;

/** Narrows the column in a low window, so that the cover still spans it. */
function getControlsWidth(safeWidth: number, safeHeight: number): number {
  const coverSize = Math.max(safeHeight - HEIGHT_WITHOUT_COVER, CONTROLS_MIN_WIDTH);
  return Math.min(coverSize, Math.round(safeWidth * CONTROLS_WIDTH_RATIO), CONTROLS_MAX_WIDTH);
}

/** The cover and the controls on the left, the lyrics on the right. */
export function TabletLayout() {
  const { safeWidth, safeHeight, paddingBottom } = usePlayerLayout();
  const controlsWidth = getControlsWidth(safeWidth, safeHeight);

  return (
    <>
      <PlayerTopBar />
      <View style={[styles.columns, { paddingBottom }]}>
        <DragToCloseArea style={[styles.controls, { width: controlsWidth }]}>
          <PlayerCover maxSize={controlsWidth} />
          <TrackDetails />
          <TransportControls size="large" />
          <PlayerActionBar>
            <ShareAndQueueButtons />
          </PlayerActionBar>
        </DragToCloseArea>
        <View style={styles.lyrics}>
          <LyricsView />
          <View style={styles.stepper}>
            <LyricSizeStepper />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing[24],
    paddingLeft: spacing[40],
    paddingRight: spacing[16],
  },
  controls: { justifyContent: 'center', gap: spacing[20] },
  lyrics: { flex: 1, gap: spacing[8], paddingBottom: spacing[12] },
  stepper: { alignSelf: 'flex-end', marginRight: spacing.playerMargin },
});
