import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { Stepper } from '@/components/ui/Stepper';
import { useServices } from '@/hooks/useServices';
import { LYRIC_FONT_SIZE_RANGE } from '@/stores/settingsStore';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getLyricTextStyle } from '@/theme/getLyricTextStyle';

/** Fits two lines of the largest size, so the stepper stays under the finger. */
const SAMPLE_MIN_HEIGHT = 120;
const STEPPER_WIDTH = 140;

export function LyricSizeSheet(sheetProps: SheetProps) {
  const styles = useStyles();
  const { lyricFontSize, updateSettings } = useStore(useServices().settingsStore);

  return (
    <ModalSheet {...sheetProps}>
      <View style={styles.sample}>
        <AppText color="playerContentPrimary" centered style={getLyricTextStyle(lyricFontSize)}>
          Sing along with every line
        </AppText>
      </View>
      <View style={styles.controls}>
        <Stepper
          {...LYRIC_FONT_SIZE_RANGE}
          label="text size"
          value={lyricFontSize}
          valueText={String(lyricFontSize)}
          onValueChange={(value) => updateSettings({ lyricFontSize: value })}
          style={styles.stepper}
        />
        <RoundedButton label="Done" onPress={sheetProps.onClose} style={styles.doneButton} />
      </View>
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  sample: {
    justifyContent: 'center',
    minHeight: SAMPLE_MIN_HEIGHT,
    marginHorizontal: spacing.screenMargin,
    marginVertical: spacing[8],
    padding: spacing[16],
    borderRadius: radii.large,
    backgroundColor: colors.playerBackground,
  },
  controls: {
    flexDirection: 'row',
    gap: spacing[10],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[8],
  },
  stepper: {
    width: STEPPER_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing[8],
    borderRadius: radii.full,
    backgroundColor: colors.containerLow,
  },
  doneButton: { flex: 1 },
}));
