import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressableScale } from '@/components/ui/PressableScale';
import { useHasQueue } from '@/hooks/useHasQueue';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { sizes, spacing } from '@/theme/dimensions';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { PlayerActionBar } from './controls/PlayerActionBar';
import { ShareAndQueueButtons } from './controls/ShareAndQueueButtons';
import { TransportControls } from './controls/TransportControls';
import { LyricsPreview } from './lyrics/LyricsPreview';
import { PlayerBackdrop } from './PlayerBackdrop';
import { PlayerCover } from './PlayerCover';
import { TrackDetails } from './TrackDetails';

const COVER_SIZE = sizes.playerPane - 2 * spacing.playerMargin;

/** Replaces the mini player beside the screens of a wide window. */
export function PlayerPane() {
  const { top: paddingTop, bottom: paddingBottom, right: paddingRight } = useSafeAreaInsets();
  const setPlayerView = useSetPlayerView();
  const hasQueue = useHasQueue();
  if (!hasQueue) return null;

  return (
    <ThemeProvider colorScheme="dark">
      <View
        role="complementary"
        aria-label="Player"
        style={{ paddingTop, paddingBottom, paddingRight }}
      >
        <PlayerBackdrop />
        <View style={styles.content}>
          <PressableScale
            aria-label="Open player"
            onPress={() => setPlayerView('cover')}
            style={styles.cover}
          >
            <PlayerCover maxSize={COVER_SIZE} />
          </PressableScale>
          <TrackDetails />
          <TransportControls size="medium" />
          <LyricsPreview />
          <PlayerActionBar lyricsButton="inactive">
            <ShareAndQueueButtons />
          </PlayerActionBar>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing[12],
    width: sizes.playerPane,
    padding: spacing.playerMargin,
  },
  cover: { flexShrink: 1 },
});
