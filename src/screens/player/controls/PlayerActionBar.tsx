import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useHasLyrics } from '@/hooks/useHasLyrics';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { sizes, spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

/** The width of both labeled buttons at the default text size. */
const LABELED_BUTTONS_WIDTH = 228;

interface PlayerActionBarProps {
  /** Omit it where the lyrics are always on screen. */
  lyricsButton?: 'inactive' | 'active';
  /** The controls at the end of the bar. */
  children: ReactNode;
}

function LyricsButton({ isActive }: { isActive: boolean }) {
  const setPlayerView = useSetPlayerView();
  return (
    <RoundedButton
      label="Lyrics"
      aria-label={isActive ? 'Hide lyrics' : 'Lyrics'}
      icon={MessageSquareQuote}
      size="small"
      variant={isActive ? 'playerSolid' : 'player'}
      onPress={() => setPlayerView(isActive ? 'cover' : 'lyrics')}
    />
  );
}

function KaraokeButton({ hasLabel }: { hasLabel: boolean }) {
  const setPlayerView = useSetPlayerView();
  const hasLyrics = useHasLyrics();
  const buttonProps = {
    label: 'Karaoke mode',
    icon: MicVocal,
    disabled: !hasLyrics,
    onPress: () => setPlayerView('karaoke'),
  };

  if (hasLabel) return <RoundedButton {...buttonProps} size="small" variant="player" />;
  return <IconButton {...buttonProps} />;
}

export function PlayerActionBar({ lyricsButton, children }: PlayerActionBarProps) {
  const { fontScale } = useWindowLayout();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fitsLabels =
    !lyricsButton ||
    availableWidth >= LABELED_BUTTONS_WIDTH * Math.min(fontScale, BAR_MAX_FONT_SCALE);

  return (
    <View style={styles.bar}>
      <View
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
        style={[styles.viewButtons, fitsLabels ? styles.adjacent : styles.spread]}
      >
        {lyricsButton && <LyricsButton isActive={lyricsButton === 'active'} />}
        <KaraokeButton hasLabel={fitsLabels} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  viewButtons: { flex: 1, flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
  adjacent: { gap: spacing[8] },
  spread: { justifyContent: 'space-between' },
});
