import type { LyricTextFormat } from '@/screens/player/lyrics/LyricText';
import { useLyricFontSize } from '@/screens/player/lyrics/useLyricFontSize';

export const KARAOKE_TEXT_SCALE = 1.5;

export function useKaraokeFormat(): LyricTextFormat {
  return { fontSize: useLyricFontSize() * KARAOKE_TEXT_SCALE, isKaraoke: true };
}
