import { useWindowDimensions } from 'react-native';

const REGULAR_PHONE_MIN_WIDTH = 360;
const TABLET_MIN_WIDTH = 768;
const PLAYER_PANE_MIN_WIDTH = 1100;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isNarrow: width < REGULAR_PHONE_MIN_WIDTH,
    isTablet: width >= TABLET_MIN_WIDTH,
    hasPlayerPane: width >= PLAYER_PANE_MIN_WIDTH,
  };
}
