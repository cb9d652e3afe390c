import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlaybackButton } from '@/components/player/PlaybackButton';
import { PlaybackSeekBar } from '@/components/player/PlaybackSeekBar';
import { PLAY_BUTTON_SIZES } from '@/components/player/PlayButton';
import { useHapticCommand } from '@/components/player/useHapticCommand';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { PlaybackStatusLine } from '@/screens/player/PlaybackStatusLine';
import { spacing } from '@/theme/dimensions';

import { PracticeControls } from './PracticeControls';

export function KaraokeControls({ width }: { width: number }) {
  const { lyricsStore, karaokeController } = useServices();
  const isSynced = useStore(lyricsStore, (state) => state.timeline.isSynced);
  const restartLine = useHapticCommand(karaokeController.restartLine);
  const skipToNextLine = useHapticCommand(karaokeController.skipToNextLine);

  return (
    <View style={[styles.controls, { width }]}>
      <PracticeControls width={width} isSynced={isSynced} />
      <View style={styles.seekBar}>
        <PlaybackStatusLine />
        <PlaybackSeekBar />
      </View>
      <View style={styles.transport}>
        <IconButton
          icon={RotateCcw}
          label="Restart line"
          disabled={!isSynced}
          onPress={restartLine}
        />
        <PlaybackButton size={PLAY_BUTTON_SIZES.medium} />
        <IconButton
          icon={ChevronsRight}
          label="Next line"
          disabled={!isSynced}
          onPress={skipToNextLine}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', paddingTop: spacing[12] },
  seekBar: { paddingHorizontal: spacing.playerMargin, paddingTop: spacing[2] },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[32],
  },
});
