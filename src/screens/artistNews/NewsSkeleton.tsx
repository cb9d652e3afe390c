import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme/dimensions';

import { ARTIST_IMAGE_SIZE } from './FollowedArtists';

const ARTIST_NAME_WIDTHS = [48, 40, 52, 36, 44];
const CARD_HEIGHT = 274;

function HeaderSkeleton() {
  return (
    <View style={styles.header}>
      <View style={styles.artists}>
        {ARTIST_NAME_WIDTHS.map((nameWidth) => (
          <View key={nameWidth} style={styles.artist}>
            <SkeletonBlock width={ARTIST_IMAGE_SIZE} height={ARTIST_IMAGE_SIZE} />
            <SkeletonBlock width={nameWidth} height={10} />
          </View>
        ))}
      </View>
      <SkeletonBlock width="100%" height={CARD_HEIGHT} radius="extraLarge" />
    </View>
  );
}

export function NewsSkeleton() {
  return <SkeletonList variant="product" header={<HeaderSkeleton />} />;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing[32],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[8],
  },
  artists: { flexDirection: 'row', gap: spacing[16] },
  artist: { alignItems: 'center', gap: spacing[12] },
});
