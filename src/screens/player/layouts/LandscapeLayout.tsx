import { StyleSheet, View } from 'react-native';

import { PlayerActionBar } from '@/screens/player/controls/PlayerActionBar';
import { ShareAndQueueButtons } from '@/screens/player/controls/ShareAndQueueButtons';
import { TransportControls } from '@/screens/player/controls/TransportControls';
import { DragToCloseArea } from '@/screens/player/DragToCloseArea';
import { LyricSizeStepper } from '@/screens/player/lyrics/LyricSizeStepper';
import { LyricsView } from '@/screens/player/lyrics/LyricsView';
import { PlayerCover } from '@/screens/player/PlayerCover';
import { PlayerTopBar } from '@/screens/player/PlayerTopBar';
import { TrackDetails } from '@/screens/player/TrackDetails';
import { spacing } from '@/theme/dimensions';

import { CoverLyricsPager } from './CoverLyricsPager';
import { usePlayerLayout } from './usePlayerLayout';

const PAGER_WIDTH_RATIO = 0.46;

/** A phone in landscape: the cover or the lyrics on the left, the controls on the right. */
export function LandscapeLayout({ showsLyrics }: { showsLyrics: boolean }) {
  const { safeWidth, paddingBottom } = usePlayerLayout();
  const pagerWidth = Math.round(safeWidth * PAGER_WIDTH_RATIO);

  return (
    <>
      <PlayerTopBar />
      <View style={styles.columns}>
        <View style={{ width: pagerWidth }}>
          <CoverLyricsPager
            showsLyrics={showsLyrics}
            width={pagerWidth}
            cover={
              <DragToCloseArea style={[styles.coverPage, { marginBottom: paddingBottom }]}>
                <PlayerCover maxSize={pagerWidth - 2 * spacing.playerMargin} />
              </DragToCloseArea>
            }
            lyrics={<LyricsView />}
          />
        </View>
        <DragToCloseArea style={[styles.controls, { paddingBottom }]}>
          <TrackDetails />
          <TransportControls size="medium" />
          <PlayerActionBar lyricsButton={showsLyrics ? 'active' : 'inactive'}>
            {showsLyrics ? <LyricSizeStepper /> : <ShareAndQueueButtons />}
          </PlayerActionBar>
        </DragToCloseArea>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  coverPage: { flex: 1, justifyContent: 'center', paddingVertical: spacing[12] },
  controls: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingLeft: spacing[8],
    paddingRight: spacing.playerMargin,
  },
});
