import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { sizes } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE, typography } from '@/theme/typography';

import { AppText } from './AppText';
import { getTouchTargetStyle } from './getTouchTargetStyle';
import type { LabeledAction } from './LabeledAction';
import { PressableScale } from './PressableScale';

interface InlineActionProps extends LabeledAction {
  color?: ColorToken;
  underlined?: boolean;
}

/** A text-only button at the end of a heading, banner or snackbar. */
export function InlineAction({
  label,
  onPress,
  color = 'accentContent',
  underlined = false,
}: InlineActionProps) {
  return (
    <PressableScale onPress={() => onPress()} style={styles.touchTarget}>
      <AppText
        variant="labelLarge"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={underlined && styles.underlined}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    ...getTouchTargetStyle({ height: typography.labelLarge.lineHeight }),
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  underlined: { textDecorationLine: 'underline' },
});
