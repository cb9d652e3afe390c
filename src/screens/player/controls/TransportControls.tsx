import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PlaybackButton } from '@/components/player/PlaybackButton';
import { PLAY_BUTTON_SIZES } from '@/components/player/PlayButton';
import { SkipButton } from '@/components/player/SkipButton';
import { isShuffled } from '@/core/queue/queue';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { ModeButton } from './ModeButton';

const SKIP_ICON_SIZE = 28;

export function TransportControls({ size }: { size: 'medium' | 'large' }) {
  const { queueStore, playbackController } = useServices();
  const isShuffleOn = useStore(queueStore, (state) => isShuffled(state.queue));
  const repeatMode = useStore(queueStore, (state) => state.repeatMode);

  return (
    <View style={styles.row}>
      <ModeButton
        icon={Shuffle}
        label={isShuffleOn ? 'Shuffle: on' : 'Shuffle: off'}
        isActive={isShuffleOn}
        onPress={playbackController.toggleShuffle}
      />
      <SkipButton direction="previous" iconSize={SKIP_ICON_SIZE} />
      <PlaybackButton size={PLAY_BUTTON_SIZES[size]} />
      <SkipButton direction="next" iconSize={SKIP_ICON_SIZE} />
      <ModeButton
        icon={repeatMode === 'one' ? Repeat1 : Repeat}
        label={`Repeat: ${repeatMode}`}
        isActive={repeatMode !== 'off'}
        onPress={playbackController.cycleRepeatMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer icons, not their touch targets, with the seek bar.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing[10],
  },
});
