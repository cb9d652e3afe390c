import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Stepper } from '@/components/ui/Stepper';
import { useServices } from '@/hooks/useServices';
import { selectIsSpeedAdjustable } from '@/player/createKaraokeController';
import { LYRIC_OFFSET_RANGE_MS, selectOffsetMs } from '@/stores/lyricsStore';
import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { LoopButton } from './LoopButton';
import { PracticeTile } from './PracticeTile';

const RATE_RANGE = { minimum: 0.5, maximum: 1.5, step: 0.1 };
const STEPPER_MAX_WIDTH = 160;
const STEPPER_TILE_WIDTH = 118;
// The widths that the row needs with its full margins, for each size of the loop button.
const REGULAR_ROW_WIDTH = 390;
const COMPACT_ROW_WIDTH = 360;

function formatOffset(offsetMs: number): string {
  const secondsText = `${(Math.abs(offsetMs) / 1000).toFixed(1)} s`;
  if (offsetMs === 0) return secondsText;
  return `${offsetMs > 0 ? '+' : '−'}${secondsText}`;
}

function SpeedControl() {
  const { playbackStore, playbackController } = useServices();
  const rate = useStore(playbackStore, (state) => state.rate);
  return (
    <PracticeTile title="Speed" style={styles.speedTile}>
      <Stepper
        {...RATE_RANGE}
        label="speed"
        value={rate}
        valueText={`${rate.toFixed(1)}×`}
        onValueChange={playbackController.setRate}
        style={styles.stepper}
      />
    </PracticeTile>
  );
}

function OffsetControl() {
  const { lyricsStore } = useServices();
  const offsetMs = useStore(lyricsStore, selectOffsetMs);
  return (
    <PracticeTile title="Offset" style={styles.offsetTile}>
      <Stepper
        {...LYRIC_OFFSET_RANGE_MS}
        label="offset"
        value={offsetMs}
        valueText={formatOffset(offsetMs)}
        onValueChange={lyricsStore.getState().setOffsetMs}
        style={styles.stepper}
      />
    </PracticeTile>
  );
}

/** Shown for synced lyrics only, except that the speed stays while the next track's lyrics load. */
export function PracticeControls({ width, isSynced }: { width: number; isSynced: boolean }) {
  const { fontScale } = useWindowLayout();
  const isSpeedAdjustable = useStore(useServices().lyricsStore, selectIsSpeedAdjustable);
  if (!isSpeedAdjustable) return null;

  return (
    <View style={[styles.controls, width < COMPACT_ROW_WIDTH && styles.narrowControls]}>
      <SpeedControl />
      {isSynced && <LoopButton compact={width < REGULAR_ROW_WIDTH || fontScale > 1} />}
      {isSynced && <OffsetControl />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing[8], paddingHorizontal: spacing.playerMargin },
  narrowControls: { gap: spacing[6], paddingHorizontal: spacing[8] },
  // Yoga adds the free space to `minWidth`, so equal tiles need an equal `flexBasis` instead.
  speedTile: { flexGrow: 1, flexShrink: 1, flexBasis: STEPPER_TILE_WIDTH },
  offsetTile: { flexGrow: 1, flexBasis: STEPPER_TILE_WIDTH },
  stepper: { flex: 1, maxWidth: STEPPER_MAX_WIDTH },
});
