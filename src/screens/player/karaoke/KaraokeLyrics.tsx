import { View } from 'react-native';
import { useStore } from 'zustand';

import { isSelectingLines } from '@/core/lyrics/lineLoop';
import { useServices } from '@/hooks/useServices';
import { LyricsContent } from '@/screens/player/lyrics/LyricsContent';
import { layoutStyles } from '@/theme/layoutStyles';

import { KaraokeLine } from './KaraokeLine';
import { LoopHint } from './LoopHint';
import { LyricTimeProvider } from './LyricTimeProvider';
import { useKaraokeFormat } from './useKaraokeFormat';

export function KaraokeLyrics() {
  const format = useKaraokeFormat();
  const loop = useStore(useServices().karaokeStore, (state) => state.loop);
  const isSelecting = isSelectingLines(loop);

  return (
    <View style={layoutStyles.fill}>
      <LyricTimeProvider>
        <LyricsContent
          format={format}
          LineComponent={KaraokeLine}
          // A scroll would move the line that the user is about to select.
          isAutoScrollEnabled={!isSelecting}
        />
      </LyricTimeProvider>
      {isSelecting && <LoopHint hasFirstLine={loop.phase === 'selectingLast'} />}
    </View>
  );
}
