import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/artists/FollowButton';
import { PlayAllButton, type ListPlaybackProps } from '@/components/tracks/PlayAllButton';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/theme/dimensions';

interface ArtistButtonsProps extends ListPlaybackProps {
  /** Undefined for an artist known only from device tracks, who cannot be followed. */
  artistId: string | undefined;
}

export function ArtistButtons({ artistId, canPlay, onPlay }: ArtistButtonsProps) {
  return (
    <View style={styles.buttons}>
      <PlayAllButton canPlay={canPlay} onPlay={onPlay} style={styles.button} />
      {artistId ? <FollowButton artistId={artistId} size="medium" style={styles.button} /> : null}
      <IconButton
        label="Shuffle"
        icon={Shuffle}
        variant="outlined"
        size={sizes.touchTarget}
        iconSize={sizes.iconRow}
        disabled={!canPlay}
        onPress={() => onPlay({ shuffle: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
  },
  button: { flexGrow: 1 },
});
