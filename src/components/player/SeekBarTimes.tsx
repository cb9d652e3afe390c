import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';

import { formatClockTime } from '@/core/format/formatDuration';
import { spacing } from '@/theme/dimensions';

import { BarText } from './BarText';
import { floorToSecond } from './floorToSecond';

interface SeekBarTimesProps {
  positionMs: number;
  durationMs: number;
  children: ReactNode;
}

/** Hidden from screen readers, which get both times from the slider's value. */
function TimeText(textProps: TextProps) {
  return (
    <BarText
      aria-hidden
      variant="labelMedium"
      color="playerContentSecondary"
      tabular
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
