import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PLAY_BUTTON_SIZES, PlayButton } from '@/components/player/PlayButton';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { SeekStepButton } from './SeekStepButton';

const REPLAY_ICON_SIZE = 28;

export function VideoTransport() {
  const { videoStore, videoController } = useServices();
  const status = useStore(videoStore, (state) => state.status);
  const isPlaying = useStore(videoStore, (state) => state.isPlaying);

  return (
    <View style={styles.row}>
      <SeekStepButton direction="back" />
      {status === 'ended' ? (
        <IconButton
          icon={RotateCcw}
          label="Replay"
          variant="playerSolid"
          size={PLAY_BUTTON_SIZES.large}
          iconSize={REPLAY_ICON_SIZE}
          onPress={videoController.play}
        />
      ) : (
        <PlayButton
          isPlaying={isPlaying}
          isBuffering={isPlaying && status === 'loading'}
          onPress={videoController.togglePlayback}
        />
      )}
      <SeekStepButton direction="forward" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing[40] },
});
