import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PressableScale } from '@/components/ui/PressableScale';
import { useHasQueue } from '@/hooks/useHasQueue';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useTheme } from '@/theme/useTheme';

import { PlayerActionBar } from './controls/PlayerActionBar';
import { ShareAndQueueButtons } from './controls/ShareAndQueueButtons';
import { TransportControls } from './controls/TransportControls';
import { LyricsPreview } from './lyrics/LyricsPreview';
import { PlayerBackdrop } from './PlayerBackdrop';
import { PlayerCover } from './PlayerCover';
import { TrackDetails } from './TrackDetails';

const COVER_SIZE = sizes.playerPane - 2 * spacing.playerMargin;

function PaneContent() {
  const setPlayerView = useSetPlayerView();
  return (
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
  );
}

/** Replaces the mini player beside the screens of a wide window. */
export function PlayerPane() {
  const { top, bottom: paddingBottom, right: paddingRight } = useSafeAreaInsets();
  const { colors, colorScheme } = useTheme();
  const hasQueue = useHasQueue();
  if (!hasQueue) return null;

  // The light theme's dark status bar icons would be unreadable on the gradient.
  const topEdgeStyle =
    colorScheme === 'light' && top > 0
      ? { marginTop: top, borderTopLeftRadius: radii.extraLarge }
      : { paddingTop: top };

  return (
    <View
      role="complementary"
      aria-label="Player"
      style={{ backgroundColor: colors.screenBackground }}
    >
      <View style={[styles.pane, topEdgeStyle, { paddingBottom, paddingRight }]}>
        <ThemeProvider colorScheme="dark">
          <PlayerBackdrop />
          <PaneContent />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden' },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing[12],
    width: sizes.playerPane,
    padding: spacing.playerMargin,
  },
  cover: { flexShrink: 1 },
});
