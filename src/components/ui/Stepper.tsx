import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { sizes } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 32;
// Rounding removes the floating-point error that a fractional `step` accumulates.
const MAX_FRACTION_DIGITS = 6;

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onValueChange: (value: number) => void;
  /** Shown between the buttons; without it, a divider separates them. */
  valueText?: string;
  decrementIcon?: LucideIcon;
  incrementIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step,
  onValueChange,
  valueText,
  decrementIcon = Minus,
  incrementIcon = Plus,
  style,
}: StepperProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();

  function changeValue(delta: number) {
    const nextValue = Number((value + delta).toFixed(MAX_FRACTION_DIGITS));
    haptics.trigger('light');
    onValueChange(Math.min(maximum, Math.max(minimum, nextValue)));
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={decrementIcon}
        label={`Decrease ${label}`}
        size={BUTTON_SIZE}
        iconSize={sizes.iconSmall}
        disabled={value <= minimum}
        onPress={() => changeValue(-step)}
      />
      {valueText ? (
        <AppText
          aria-live="polite"
          variant="titleSmall"
          tabular
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {valueText}
        </AppText>
      ) : (
        <View style={styles.divider} />
      )}
      <IconButton
        icon={incrementIcon}
        label={`Increase ${label}`}
        size={BUTTON_SIZE}
        iconSize={sizes.iconSmall}
        disabled={value >= maximum}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  divider: {
    width: sizes.border,
    height: spacing[16],
    marginHorizontal: spacing[6],
    backgroundColor: colors.outline,
  },
}));
