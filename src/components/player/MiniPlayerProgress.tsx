import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { getProgressRatio } from './getProgressRatio';
import { ProgressTrack } from './ProgressTrack';
import { usePlaybackPosition } from './usePlaybackPosition';

const LINE_HEIGHT = 2;
const LINE_INSET = 18;

export function MiniPlayerProgress() {
  const durationMs = useStore(useServices().progressStore, (state) => state.durationMs);
  const positionMs = usePlaybackPosition();
  const progress = useDerivedValue(() => getProgressRatio(positionMs.get(), durationMs));

  return (
    <View style={styles.line}>
      <ProgressTrack
        progress={progress}
        height={LINE_HEIGHT}
        trackColor="artworkOutline"
        fillColor="progressIndicator"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', right: LINE_INSET, bottom: 0, left: LINE_INSET },
});
