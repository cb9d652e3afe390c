import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { floorToSecond } from './floorToSecond';
import { SeekBar } from './SeekBar';
import { usePlaybackPosition } from './usePlaybackPosition';

/** The seek bar of the music. It renders once a second; the thumb moves on the UI thread. */
export function PlaybackSeekBar({ centerContent }: { centerContent?: ReactNode }) {
  const { progressStore, playbackController } = useServices();
  const positionMs = useStore(progressStore, (state) => floorToSecond(state.positionMs));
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
