import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { PressableScale } from '@/components/ui/PressableScale';
import { useCurrentLyricText } from '@/hooks/useCurrentLyricText';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { sizes } from '@/theme/dimensions';

import { CurrentTrackCaption } from './CurrentTrackCaption';
import { getTrackTitle } from './getTrackTitle';
import { MiniPlayerProgress } from './MiniPlayerProgress';
import { PlaybackButton } from './PlaybackButton';
import { PLAY_BUTTON_SIZES } from './PlayButton';
import { SkipButton } from './SkipButton';
import { usePlaybackError } from './usePlaybackError';

const OPEN_SWIPE_DISTANCE = 50;

/** A component of its own, so that a new lyric line renders nothing else. */
function MiniPlayerCaption() {
  const isPlaying = useStore(useServices().playbackStore, (state) => state.isPlaying);
  const lyricText = useCurrentLyricText();
  const error = usePlaybackError();

  return (
    <CurrentTrackCaption
      subtitle={isPlaying && lyricText ? lyricText : error?.message}
      subtitleColor="contentSecondary"
    />
  );
}

export function MiniPlayer() {
  const styles = useStyles();
  const setPlayerView = useSetPlayerView();
  const track = useCurrentTrack();
  const openPlayer = () => setPlayerView('cover');
  const swipeGesture = Gesture.Pan()
    .withTestId('mini-player-swipe')
    .runOnJS(true)
    .activeOffsetY(-OPEN_SWIPE_DISTANCE)
    .onStart(openPlayer);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.card}>
        <PressableScale
          aria-label={`Now playing: ${getTrackTitle(track)}`}
          accessibilityHint="Opens the player"
          onPress={openPlayer}
          style={styles.caption}
        >
          <MiniPlayerCaption />
        </PressableScale>
        <PlaybackButton size={PLAY_BUTTON_SIZES.small} variant="filled" />
        <SkipButton direction="next" iconSize={sizes.iconRow} />
        <MiniPlayerProgress />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[4],
    height: sizes.miniPlayer,
    paddingRight: spacing[4],
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.containerElevated,
    boxShadow: shadows.elevationMiniPlayer,
  },
  caption: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing[10],
    paddingRight: spacing[4],
  },
}));
