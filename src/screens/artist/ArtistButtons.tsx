import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';

import { FollowButton } from '@/components/artists/FollowButton';
import type { ListPlaybackProps } from '@/components/tracks/PlayAllButton';
import { PlayAllRow } from '@/components/tracks/PlayAllRow';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/theme/dimensions';

interface ArtistButtonsProps extends ListPlaybackProps {
  /** Undefined for an artist known only from device tracks, who cannot be followed. */
  artistId: string | undefined;
}

export function ArtistButtons({ artistId, canPlay, onPlay }: ArtistButtonsProps) {
  return (
    <PlayAllRow canPlay={canPlay} onPlay={onPlay} singleRow={!artistId} style={styles.row}>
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
    </PlayAllRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
  },
  button: { flexGrow: 1 },
});
