import { Image, StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Artwork } from '@/components/ui/Artwork';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';

const BLUR_RADIUS = 40;

interface NewsArtworkProps {
  item: NewsItem;
  coverSize: number;
  height: number;
}

/** The item's image, centered over a blurred copy of itself. */
export function NewsArtwork({
  item: { imageUrl, imageThumbnailUrl },
  coverSize,
  height,
}: NewsArtworkProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[layoutStyles.centerChildren, styles.container, { height }]}>
      {imageThumbnailUrl ? (
        <>
          <Image
            source={{ uri: imageThumbnailUrl }}
            blurRadius={BLUR_RADIUS}
            style={styles.backdrop}
          />
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </>
      ) : null}
      <Artwork uri={imageUrl} size={coverSize} radius="medium" shadow="elevationCover" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.accentContainer },
  // A blur fades an image's edges, so they lie outside the container.
  backdrop: { position: 'absolute', inset: -2 * BLUR_RADIUS },
  scrim: { backgroundColor: colors.scrim, opacity: 0.4 },
}));
