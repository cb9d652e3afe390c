import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/core/library/track';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

// The player does not scroll, so its largest text must still leave room for the controls.
const MAX_FONT_SCALE = 1.5;

export function TrackHeading({ track }: { track: Track | undefined }) {
  const { setPlayerSheet } = useServices().playerViewStore.getState();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="headlineSmall"
          color="playerContentPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getTrackTitle(track)}
        </AppText>
        {track && (
          <AppText
            color="playerContentSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {track.artistName}
          </AppText>
        )}
      </View>
      {track && (
        <IconButton
          icon={ListPlus}
          label="Add to playlist"
          variant="player"
          onPress={() => setPlayerSheet({ kind: 'addToPlaylist', trackIds: [track.id] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  texts: { flex: 1, gap: spacing[2] },
});
