import { Image, StyleSheet, View } from 'react-native';

import cherryFmCover from '@/assets/covers/cherry-fm.jpg';
import harbourLightsCover from '@/assets/covers/harbour-lights.jpg';
import lateCheckoutCover from '@/assets/covers/late-checkout.jpg';
import smallMachinesCover from '@/assets/covers/small-machines.jpg';
import tideTablesCover from '@/assets/covers/tide-tables.jpg';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { ArtworkFrame } from './ArtworkFrame';

/** In drawing order, back to front. Offsets are fractions of the front cover's size. */
const COVERS = [
  { source: smallMachinesCover, scale: 0.7, offsetX: -0.86, offsetY: 0.2, rotationDegrees: -18 },
  { source: tideTablesCover, scale: 0.7, offsetX: 0.86, offsetY: 0.2, rotationDegrees: 18 },
  { source: cherryFmCover, scale: 0.84, offsetX: -0.44, offsetY: 0.06, rotationDegrees: -9 },
  { source: lateCheckoutCover, scale: 0.84, offsetX: 0.44, offsetY: 0.06, rotationDegrees: 9 },
  { source: harbourLightsCover, scale: 1, offsetX: 0, offsetY: 0, rotationDegrees: 0 },
];
const WIDTH_RATIO = 2.6;
const HEIGHT_RATIO = 1.16;
const MAX_WINDOW_WIDTH_RATIO = 0.34;

/** Five bundled covers. `size` is that of the front cover, reduced to fit a narrow window. */
export function FannedCovers({ size = 132 }: { size?: number }) {
  const { width: windowWidth } = useWindowLayout();
  const coverSize = Math.min(size, windowWidth * MAX_WINDOW_WIDTH_RATIO);

  return (
    <View
      style={[
        styles.container,
        { width: coverSize * WIDTH_RATIO, height: coverSize * HEIGHT_RATIO },
      ]}
    >
      {COVERS.map(({ source, scale, offsetX, offsetY, rotationDegrees }) => (
        <ArtworkFrame
          key={rotationDegrees}
          size={coverSize}
          radius="large"
          shadow="elevationCover"
          style={{
            position: 'absolute',
            transform: [
              { translateX: coverSize * offsetX },
              { translateY: coverSize * offsetY },
              { rotate: `${rotationDegrees}deg` },
              { scale },
            ],
          }}
        >
          <Image source={source} style={styles.image} />
        </ArtworkFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center' },
  image: { width: '100%', height: '100%' },
});
