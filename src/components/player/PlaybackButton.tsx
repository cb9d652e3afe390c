import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { PlayButton, type PlayButtonAppearance } from './PlayButton';
import { useHapticCommand } from './useHapticCommand';

/** Plays and pauses the music. */
export function PlaybackButton(appearance: PlayButtonAppearance) {
  const { playbackStore, playbackController } = useServices();
  const isPlaying = useStore(playbackStore, (state) => state.isPlaying);
  const isWaitingForData = useStore(
    playbackStore,
    (state) => state.status === 'loading' || state.isBuffering,
  );
  const togglePlayback = useHapticCommand(playbackController.togglePlayback);

  return (
    <PlayButton
      {...appearance}
      isPlaying={isPlaying}
      isBuffering={isPlaying && isWaitingForData}
      onPress={togglePlayback}
    />
  );
}
