import { createContext, use, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { usePlaybackPosition } from '@/components/player/usePlaybackPosition';
import { useServices } from '@/hooks/useServices';
import { selectOffsetMs } from '@/stores/lyricsStore';

const LyricTimeContext = createContext<DerivedValue<number> | undefined>(undefined);

/** One clock outlives the lines, so a fill that mounts with its line is in time from its first frame. */
export function LyricTimeProvider({ children }: { children: ReactNode }) {
  const offsetMs = useStore(useServices().lyricsStore, selectOffsetMs);
  const positionMs = usePlaybackPosition();
  const lyricTimeMs = useDerivedValue(() => positionMs.get() + offsetMs);
  return <LyricTimeContext value={lyricTimeMs}>{children}</LyricTimeContext>;
}

/** The playback position plus the track's offset, in milliseconds, on the UI thread. */
export function useLyricTime(): DerivedValue<number> {
  const lyricTimeMs = use(LyricTimeContext);
  if (!lyricTimeMs) throw new Error('useLyricTime was called outside LyricTimeProvider');
  return lyricTimeMs;
}
