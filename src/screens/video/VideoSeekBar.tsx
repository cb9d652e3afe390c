import { useStore } from 'zustand';

import { FormatBadge } from '@/components/downloads/FormatBadge';
import { SeekBar } from '@/components/player/SeekBar';
import { useServices } from '@/hooks/useServices';

export function VideoSeekBar() {
  const { videoStore, videoController } = useServices();
  const { positionMs, durationMs } = useStore(videoStore);

  return (
    <SeekBar
      positionMs={positionMs}
      durationMs={durationMs}
      onSeek={videoController.seekTo}
      centerContent={<FormatBadge format={{ quality: 'video' }} onPlayer />}
    />
  );
}
