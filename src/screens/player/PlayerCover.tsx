import { View } from 'react-native';

import { ArtworkFrame } from '@/components/ui/ArtworkFrame';
import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CrossFade } from './CrossFade';

/** The current cover. It shrinks below `maxSize` when its column is short of height. */
export function PlayerCover({ maxSize }: { maxSize: number }) {
  const styles = useStyles();
  const track = useCurrentTrack();

  return (
    <View style={[styles.square, { height: maxSize }]}>
      <ArtworkFrame
        size="fill"
        radius="large"
        shadow="elevationPlayer"
        dimmed={track?.availability !== 'playable'}
      >
        <CrossFade
          value={track?.artworkUri}
          renderValue={(uri) => (
            <View style={styles.image}>
              <ArtworkImage uri={uri} />
            </View>
          )}
        />
      </ArtworkFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  square: { flexShrink: 1, alignSelf: 'center', aspectRatio: 1 },
  image: { flex: 1, backgroundColor: colors.containerHigh },
}));
