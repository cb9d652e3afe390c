import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';

import { Stepper } from '@/components/ui/Stepper';
import { useServices } from '@/hooks/useServices';
import { LYRIC_FONT_SIZE_RANGE } from '@/stores/settingsStore';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useLyricFontSize } from './useLyricFontSize';

const HEIGHT = 36;

export function LyricSizeStepper() {
  const styles = useStyles();
  const { updateSettings } = useServices().settingsStore.getState();
  const fontSize = useLyricFontSize();

  return (
    <Stepper
      {...LYRIC_FONT_SIZE_RANGE}
      label="text size"
      value={fontSize}
      onValueChange={(lyricFontSize) => updateSettings({ lyricFontSize })}
      decrementIcon={AArrowDown}
      incrementIcon={AArrowUp}
      style={styles.stepper}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  stepper: {
    height: HEIGHT,
    paddingHorizontal: spacing[8],
    borderRadius: radii.full,
    backgroundColor: colors.playerContainer,
  },
}));
