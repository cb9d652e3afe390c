import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useWindowLayout } from '@/theme/useWindowLayout';

/** Android's boundary between phones and tablets, which does not depend on the orientation. */
const TABLET_MIN_SHORT_SIDE = 600;

/** Full screen follows the orientation until the user chooses; a choice then rotates a phone. */
export function useFullScreenMode() {
  const navigation = useNavigation<ScreenProps<'Video'>['navigation']>();
  const { width, height, isLandscape } = useWindowLayout();
  const [chosenMode, setChosenMode] = useState<'fullScreen' | 'inline'>();
  const isFullScreen = chosenMode ? chosenMode === 'fullScreen' : isLandscape;

  function toggleFullScreen(): void {
    setChosenMode(isFullScreen ? 'inline' : 'fullScreen');
    if (Math.min(width, height) < TABLET_MIN_SHORT_SIDE) {
      navigation.setOptions({ orientation: isFullScreen ? 'portrait_up' : 'landscape' });
    }
  }

  return { isFullScreen, toggleFullScreen };
}
