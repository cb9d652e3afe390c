import { useStore } from 'zustand';

import { FormatBadge } from '@/components/downloads/FormatBadge';
import { SeekBar } from '@/components/player/SeekBar';
import { useServices } from '@/hooks/useServices';

interface VideoSeekBarProps {
  onDraggingChange?: (isDragging: boolean) => void;
}

export function VideoSeekBar({ onDraggingChange }: VideoSeekBarProps) {
  const { videoStore, videoController } = useServices();
  const { positionMs, durationMs } = useStore(videoStore);

  return (
    <SeekBar
      positionMs={positionMs}
      durationMs={durationMs}
      onSeek={videoController.seekTo}
      onDraggingChange={onDraggingChange}
      centerContent={<FormatBadge format={{ quality: 'video' }} onPlayer />}
    />
  );
}
