import { useWindowDimensions } from 'react-native';

import { BAR_MAX_FONT_SCALE, MAX_FONT_SCALE } from './typography';

const REGULAR_PHONE_MIN_WIDTH = 360;
// A split-screen window is also wider than high, but has no width to spare.
const SIDE_BY_SIDE_MIN_WIDTH = 560;
const TABLET_MIN_WIDTH = 768;
// A phone in landscape is as wide as a tablet, but not as high.
const TABLET_MIN_HEIGHT = 480;
const PLAYER_PANE_MIN_WIDTH = 1100;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    /** Texts that share a row at the default scale need a row each. */
    hasLargeText: fontScale > BAR_MAX_FONT_SCALE,
    isLandscape: width > height,
    isNarrow: width < REGULAR_PHONE_MIN_WIDTH,
    isTablet,
    /** A phone in landscape: bars go beside each other or beside the content, to save height. */
    isShortAndWide: height < TABLET_MIN_HEIGHT && width >= SIDE_BY_SIDE_MIN_WIDTH,
    hasPlayerPane: isTablet && width >= PLAYER_PANE_MIN_WIDTH,
  };
}
