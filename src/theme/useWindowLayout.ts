import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
const PLAYER_PANE_MIN_WIDTH = 1100;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isTablet: width >= TABLET_MIN_WIDTH,
    hasPlayerPane: width >= PLAYER_PANE_MIN_WIDTH,
  };
}
