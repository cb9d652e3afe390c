import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

/** Floats over the bottom of the lyrics while the user selects a loop. */
export function LoopHint({ hasFirstLine }: { hasFirstLine: boolean }) {
  const styles = useStyles();
  const hint = hasFirstLine ? 'Tap the last line, or the same one' : 'Tap the first line to loop';
  useAnnouncement(hint);

  return (
    <View style={styles.hint}>
      <AppText
        variant="labelLarge"
        color="onInverse"
        centered
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {hint}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  hint: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing[14],
    paddingVertical: spacing[8],
    borderRadius: radii.full,
    backgroundColor: colors.inverseContainer,
    boxShadow: shadows.elevationCover,
    pointerEvents: 'none',
  },
}));
