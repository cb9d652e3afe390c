import { useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { floorToSecond } from './floorToSecond';
import { SeekBar } from './SeekBar';
import { usePlaybackPosition } from './usePlaybackPosition';

const skipSubscription = () => () => {};

/** The seek bar of the music. It renders once a second, and not at all with the screen off. */
export function PlaybackSeekBar({ centerContent }: { centerContent?: ReactNode }) {
  const { progressStore, environmentStore, playbackController } = useServices();
  const isForeground = useStore(environmentStore, (state) => state.isForeground);
  const positionMs = useSyncExternalStore(
    isForeground ? progressStore.subscribe : skipSubscription,
    () => floorToSecond(progressStore.getState().positionMs),
  );
  const durationMs = useStore(progressStore, (state) => state.durationMs);
  const interpolatedPositionMs = usePlaybackPosition();

  return (
    <SeekBar
      positionMs={positionMs}
      durationMs={durationMs}
      interpolatedPositionMs={interpolatedPositionMs}
      onSeek={playbackController.seekTo}
      centerContent={centerContent}
    />
  );
}
