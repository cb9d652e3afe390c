import { StyleSheet, View } from 'react-native';

import { PlaybackSeekBar } from '@/components/player/PlaybackSeekBar';
import { PlayerActionBar } from '@/screens/player/controls/PlayerActionBar';
import { ShareAndQueueButtons } from '@/screens/player/controls/ShareAndQueueButtons';
import { TransportControls } from '@/screens/player/controls/TransportControls';
import { DragToCloseArea } from '@/screens/player/DragToCloseArea';
import { LyricSizeStepper } from '@/screens/player/lyrics/LyricSizeStepper';
import { LyricsView } from '@/screens/player/lyrics/LyricsView';
import { PlaybackStatusLine } from '@/screens/player/PlaybackStatusLine';
import { PlayerCover } from '@/screens/player/PlayerCover';
import { PlayerTopBar } from '@/screens/player/PlayerTopBar';
import { TrackDetails } from '@/screens/player/TrackDetails';
import { spacing } from '@/theme/dimensions';

import { CoverLyricsPager } from './CoverLyricsPager';
import { usePlayerLayout } from './usePlayerLayout';

function CoverPage() {
  const { safeWidth, paddingBottom } = usePlayerLayout();
  return (
    <DragToCloseArea style={[styles.coverPage, { paddingBottom }]}>
      <PlayerCover maxSize={safeWidth - 2 * spacing.playerMargin} />
      <TrackDetails showsLyricLine />
      <TransportControls size="large" />
      <PlayerActionBar lyricsButton="inactive">
        <ShareAndQueueButtons />
      </PlayerActionBar>
    </DragToCloseArea>
  );
}

function LyricsPage() {
  const { paddingBottom } = usePlayerLayout();
  return (
    <>
      <LyricsView />
      <DragToCloseArea style={[styles.lyricsControls, { paddingBottom }]}>
        <View>
          <PlaybackStatusLine />
          <PlaybackSeekBar />
          <TransportControls size="medium" />
        </View>
        <PlayerActionBar lyricsButton="active">
          <LyricSizeStepper />
        </PlayerActionBar>
      </DragToCloseArea>
    </>
  );
}

export function PortraitLayout({ showsLyrics }: { showsLyrics: boolean }) {
  const { safeWidth } = usePlayerLayout();
  return (
    <>
      <PlayerTopBar showsTrack={showsLyrics} />
      <CoverLyricsPager
        showsLyrics={showsLyrics}
        width={safeWidth}
        cover={<CoverPage />}
        lyrics={<LyricsPage />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  coverPage: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing[12],
    paddingTop: spacing[14],
    paddingHorizontal: spacing.playerMargin,
  },
  lyricsControls: { gap: spacing[16], paddingHorizontal: spacing.playerMargin },
});
