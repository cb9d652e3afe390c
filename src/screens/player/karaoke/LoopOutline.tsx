import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';

const MARKER_SIZE = 22;
const MARKER_OVERHANG = 4;

function LoopMarker({ letter, position }: { letter: string; position: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.centerChildren, styles.marker, position]}>
      <AppText variant="labelSmall" color="onAccentSolid" allowFontScaling={false}>
        {letter}
      </AppText>
    </View>
  );
}

/** One line's part of the outline around the looped lines. */
export function LoopOutline({ lineIndex }: { lineIndex: number }) {
  const styles = useStyles();
  const { phase, range } = useStore(useServices().karaokeStore, (state) => state.loop);
  const isFirst = lineIndex === range?.firstIndex;
  const isLast = lineIndex === range?.lastIndex;

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]} />
      {isFirst && <LoopMarker letter="A" position={styles.startMarker} />}
      {isLast && phase === 'active' && <LoopMarker letter="B" position={styles.endMarker} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  sides: {
    flex: 1,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.playerOutline,
  },
  top: {
    marginTop: MARKER_OVERHANG,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
  },
  bottom: {
    marginBottom: MARKER_OVERHANG,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.extraLarge,
    borderBottomRightRadius: radii.extraLarge,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentSolid,
  },
  startMarker: { top: 0, left: -MARKER_OVERHANG },
  endMarker: { bottom: 0, right: -MARKER_OVERHANG },
}));
