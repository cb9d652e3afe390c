import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarText } from '@/components/player/BarText';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { KaraokeMenu } from './KaraokeMenu';

/** Two texts, so that a long title is truncated and the notice is not. */
function Subtitle() {
  const track = useCurrentTrack();
  return (
    <View accessible style={styles.subtitle}>
      <BarText variant="labelMedium" color="playerContentSecondary" style={styles.trackTitle}>
        {track?.title}
      </BarText>
      <BarText variant="labelMedium" color="playerContentSecondary" style={styles.notice}>
        {track && '\u00a0· '}Screen stays on
      </BarText>
    </View>
  );
}

export function KaraokeAppBar() {
  const setPlayerView = useSetPlayerView();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <View style={styles.bar}>
      <IconButton icon={X} label="Close karaoke mode" onPress={() => setPlayerView('lyrics')} />
      <View style={layoutStyles.fill}>
        <BarText role="heading" variant="labelLarge" centered>
          Karaoke mode
        </BarText>
        <Subtitle />
      </View>
      <IconButton
        icon={ALargeSmall}
        label="Lyrics options"
        onPress={() => setIsMenuVisible(true)}
      />
      {isMenuVisible && <KaraokeMenu onClose={() => setIsMenuVisible(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.appBar,
    paddingHorizontal: spacing[10],
  },
  subtitle: { flexDirection: 'row', justifyContent: 'center' },
  trackTitle: { flexShrink: 1 },
  notice: { flexShrink: 0 },
});
