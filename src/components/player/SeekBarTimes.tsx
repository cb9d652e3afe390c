import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatClockTime } from '@/core/format/formatDuration';
import { spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

import { floorToSecond } from './floorToSecond';

interface SeekBarTimesProps {
  positionMs: number;
  durationMs: number;
  children: ReactNode;
}

/** Hidden from screen readers, which get both times from the slider's value. */
function TimeText(textProps: TextProps) {
  return (
    <AppText
      aria-hidden
      variant="labelMedium"
      color="playerContentSecondary"
      tabular
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

export function SeekBarTimes({ positionMs, durationMs, children }: SeekBarTimesProps) {
  // Whole seconds make both times change at the same moment.
  const elapsedMs = floorToSecond(positionMs);
  return (
    <View style={styles.row}>
      <TimeText style={styles.elapsedTime}>{formatClockTime(elapsedMs)}</TimeText>
      {children}
      <TimeText
        style={styles.remainingTime}
      >{`−${formatClockTime(durationMs - elapsedMs)}`}</TimeText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row overlaps the lower part of the slider's touch area.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 18,
    marginTop: -spacing[10],
    pointerEvents: 'none',
  },
  elapsedTime: { flex: 1 },
  remainingTime: { flex: 1, textAlign: 'right' },
});
