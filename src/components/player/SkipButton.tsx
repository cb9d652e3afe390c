import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import type { QueueState } from '@/stores/queueStore';

import { useHapticCommand } from './useHapticCommand';

interface SkipButtonProps {
  direction: 'previous' | 'next';
  iconSize: number;
}

function selectHasNextEntry({ queue, repeatMode }: QueueState): boolean {
  return repeatMode !== 'off' || queue.currentIndex < queue.entries.length - 1;
}

export function SkipButton({ direction, iconSize }: SkipButtonProps) {
  const { queueStore, playbackController } = useServices();
  const hasNextEntry = useStore(queueStore, selectHasNextEntry);
  const isNext = direction === 'next';
  const skipTrack = useHapticCommand(
    isNext ? playbackController.skipToNext : playbackController.skipToPrevious,
  );

  return (
    <IconButton
      icon={isNext ? SkipForward : SkipBack}
      label={isNext ? 'Next track' : 'Previous track'}
      iconSize={iconSize}
      iconFilled
      disabled={isNext && !hasNextEntry}
      onPress={skipTrack}
    />
  );
}
