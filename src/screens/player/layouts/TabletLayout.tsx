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
const CONTROLS_MAX_WIDTH = 480;

/** The cover and the controls on the left, the lyrics on the right. */
export function TabletLayout() {
  const { safeWidth, paddingBottom } = usePlayerLayout();
  const controlsWidth = Math.min(Math.round(safeWidth * CONTROLS_WIDTH_RATIO), CONTROLS_MAX_WIDTH);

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
  columns: { flex: 1, flexDirection: 'row', gap: spacing[24], paddingLeft: spacing[40] },
  controls: { justifyContent: 'center', gap: spacing[16] },
  lyrics: { flex: 1, gap: spacing[8] },
  stepper: { alignSelf: 'flex-end', marginRight: spacing.playerMargin },
});
