import { LyricLineRow } from './LyricLineRow';
import { LyricsContent } from './LyricsContent';
import { useLyricFontSize } from './useLyricFontSize';

/** Fills its parent with the current track's lyrics. */
export function LyricsView() {
  const fontSize = useLyricFontSize();
  return <LyricsContent format={{ fontSize }} LineComponent={LyricLineRow} />;
}
