import { useStore } from 'zustand';

import { LevelBars } from '@/components/ui/LevelBars';
import { useServices } from '@/hooks/useServices';

export function CurrentTrackIndicator() {
  const isPlaying = useStore(useServices().playbackStore, (state) => state.isPlaying);
  return <LevelBars animated={isPlaying} />;
}
