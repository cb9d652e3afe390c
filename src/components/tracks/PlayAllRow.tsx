import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { PlayAllButton, type ListPlaybackProps } from './PlayAllButton';

interface PlayAllRowProps extends ListPlaybackProps {
  /** Keeps one row with large text, for `children` that hold no text. */
  singleRow?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The buttons after "Play all". With large text they move to a second row together. */
  children: ReactNode;
}

export function PlayAllRow({
  singleRow = false,
  style,
  children,
  ...playbackProps
}: PlayAllRowProps) {
  const flexBasis = useWindowLayout().hasLargeText && !singleRow ? '100%' : 'auto';
  return (
    <View style={[styles.row, style]}>
      <PlayAllButton {...playbackProps} style={[styles.button, { flexBasis }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[8] },
  button: { flexGrow: 1 },
});
