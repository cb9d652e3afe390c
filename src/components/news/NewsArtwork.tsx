import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@/api/types';
import { Artwork } from '@/components/ui/Artwork';
import { BlurredBackdrop } from '@/components/ui/BlurredBackdrop';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';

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
          <BlurredBackdrop uri={imageThumbnailUrl} />
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </>
      ) : null}
      <Artwork uri={imageUrl} size={coverSize} radius="medium" shadow="elevationCover" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.accentContainer },
  scrim: { backgroundColor: colors.scrim, opacity: 0.4 },
}));
