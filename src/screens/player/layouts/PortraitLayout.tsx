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

/** The pager clips its pages, so it extends under the top bar to fit the cover's shadow. */
const TOP_BAR_OVERLAP = spacing[32];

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
    <View style={styles.lyricsPage}>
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
    </View>
  );
}

export function PortraitLayout({ showsLyrics }: { showsLyrics: boolean }) {
  const { safeWidth } = usePlayerLayout();
  return (
    <>
      <PlayerTopBar showsTrack={showsLyrics} />
      <View style={styles.pager}>
        <CoverLyricsPager
          showsLyrics={showsLyrics}
          width={safeWidth}
          cover={<CoverPage />}
          lyrics={<LyricsPage />}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginTop: -TOP_BAR_OVERLAP },
  coverPage: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing[12],
    paddingTop: TOP_BAR_OVERLAP + spacing[14],
    paddingHorizontal: spacing.playerMargin,
  },
  lyricsPage: { flex: 1, paddingTop: TOP_BAR_OVERLAP + spacing[8] },
  lyricsControls: { gap: spacing[16], paddingHorizontal: spacing.playerMargin },
});
