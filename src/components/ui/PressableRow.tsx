import { useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { sizes, spacing } from '@/theme/dimensions';
import { motion } from '@/theme/effects';

/** Without a delay, the row under the finger flashes at the start of every scroll. */
const HIGHLIGHT_DELAY_MS = 80;

interface PressableRowProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  /** Controls go in `leading` and `trailing`: screen readers skip one nested in a pressable. */
  leading?: ReactNode;
  trailing?: ReactNode;
  minHeight?: number;
  horizontalPadding?: number;
  style?: StyleProp<ViewStyle>;
}

export function PressableRow({
  leading,
  trailing,
  minHeight = sizes.trackRow,
  horizontalPadding = spacing.screenMargin,
  style,
  ...pressableProps
}: PressableRowProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const contentLayout = {
    minHeight,
    paddingLeft: leading ? spacing[8] : horizontalPadding,
    paddingRight: trailing ? spacing[8] : horizontalPadding,
  };

  return (
    <View style={[styles.row, style, isPressed && styles.pressed]}>
      {leading ? (
        <View style={[styles.controls, { paddingLeft: horizontalPadding }]}>{leading}</View>
      ) : null}
      <Pressable
        role="button"
        unstable_pressDelay={HIGHLIGHT_DELAY_MS}
        delayLongPress={motion.durationsMs.longPress}
        {...pressableProps}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[styles.content, contentLayout]}
      />
      {trailing ? (
        <View style={[styles.controls, { paddingRight: horizontalPadding }]}>{trailing}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  pressed: { backgroundColor: colors.containerLow },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[6],
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
}));
