import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { PlaybackButton } from '@/components/player/PlaybackButton';
import { PlaybackSeekBar } from '@/components/player/PlaybackSeekBar';
import { PLAY_BUTTON_SIZES } from '@/components/player/PlayButton';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { PracticeControls } from './PracticeControls';

export function KaraokeControls({ style }: { style: StyleProp<ViewStyle> }) {
  const { lyricsStore, karaokeController, platform } = useServices();
  const isSynced = useStore(lyricsStore, (state) => state.timeline.isSynced);

  function runWithHaptics(command: () => void) {
    platform.haptics.trigger('light');
    command();
  }

  return (
    <View style={style}>
      <PracticeControls isSynced={isSynced} />
      <View style={styles.seekBar}>
        <PlaybackSeekBar />
      </View>
      <View style={styles.transport}>
        <IconButton
          icon={RotateCcw}
          label="Restart line"
          disabled={!isSynced}
          onPress={() => runWithHaptics(karaokeController.restartLine)}
        />
        <PlaybackButton size={PLAY_BUTTON_SIZES.medium} />
        <IconButton
          icon={ChevronsRight}
          label="Next line"
          disabled={!isSynced}
          onPress={() => runWithHaptics(karaokeController.skipToNextLine)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: { paddingHorizontal: spacing.playerMargin, paddingTop: spacing[2] },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[32],
  },
});
