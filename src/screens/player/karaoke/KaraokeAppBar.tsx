import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { KaraokeMenu } from './KaraokeMenu';

const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

/** Two texts, so that a long title is truncated and the notice is not. */
function Subtitle() {
  const track = useCurrentTrack();
  return (
    <View accessible style={styles.subtitle}>
      <AppText
        {...BAR_TEXT_PROPS}
        variant="labelMedium"
        color="playerContentSecondary"
        style={styles.trackTitle}
      >
        {track?.title}
      </AppText>
      <AppText {...BAR_TEXT_PROPS} variant="labelMedium" color="playerContentSecondary">
        {track && '\u00a0· '}Screen stays on
      </AppText>
    </View>
  );
}

export function KaraokeAppBar() {
  const { setPlayerView } = useServices().playerViewStore.getState();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <View style={styles.bar}>
      <IconButton icon={X} label="Close karaoke mode" onPress={() => setPlayerView('lyrics')} />
      <View style={layoutStyles.fill}>
        <AppText {...BAR_TEXT_PROPS} role="heading" variant="labelLarge" centered>
          Karaoke mode
        </AppText>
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
});
