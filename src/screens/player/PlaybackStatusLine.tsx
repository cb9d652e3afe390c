import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { StyleSheet, View } from 'react-native';

import { usePlaybackError } from '@/components/player/usePlaybackError';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InlineAction } from '@/components/ui/InlineAction';
import { useCurrentLyricText } from '@/hooks/useCurrentLyricText';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

const ICON_SIZE = 16;

function StatusText({ children }: { children: string }) {
  return (
    <AppText
      variant="titleSmall"
      color="playerContentPrimary"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={layoutStyles.fill}
    >
      {children}
    </AppText>
  );
}

/** Keeps its height without a line, so that the controls below it never move. */
function CurrentLyricLine() {
  const lyricText = useCurrentLyricText();
  if (!lyricText) return <View style={styles.line} />;
  return (
    <View style={styles.line}>
      <Icon icon={MicVocal} size={ICON_SIZE} color="accentContent" />
      <StatusText>{lyricText}</StatusText>
    </View>
  );
}

/** Says why the track does not play. Otherwise it shows the current lyric line, or nothing. */
export function PlaybackStatusLine({ showsLyricLine = false }: { showsLyricLine?: boolean }) {
  const error = usePlaybackError();
  if (!error) return showsLyricLine && <CurrentLyricLine />;

  return (
    <View style={styles.line}>
      <Icon icon={error.icon} size={ICON_SIZE} color={error.iconColor} />
      <StatusText>{error.message}</StatusText>
      <InlineAction {...error.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    height: sizes.touchTarget,
  },
});
