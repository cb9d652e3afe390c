import { Image, StyleSheet } from 'react-native';

const BLUR_RADIUS = 40;

/** Fills its parent, which must have `overflow: 'hidden'`. */
export function BlurredBackdrop({ uri }: { uri: string }) {
  return <Image source={{ uri }} blurRadius={BLUR_RADIUS} style={styles.image} />;
}

const styles = StyleSheet.create({
  // A blur fades an image's edges, so they lie outside the parent.
  image: { position: 'absolute', inset: -2 * BLUR_RADIUS },
});
