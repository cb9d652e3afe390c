import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { StyleSheet, View } from 'react-native';

import { BarText } from '@/components/player/BarText';
import { usePlaybackError } from '@/components/player/usePlaybackError';
import { Icon } from '@/components/ui/Icon';
import { InlineAction } from '@/components/ui/InlineAction';
import { useCurrentLyricText } from '@/hooks/useCurrentLyricText';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

const ICON_SIZE = 16;

function StatusText({ children }: { children: string }) {
  return (
    <BarText variant="titleSmall" color="playerContentPrimary" style={layoutStyles.fill}>
      {children}
    </BarText>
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
