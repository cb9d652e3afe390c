import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radii } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

import { useControlColors } from './controlColors';

const ILLUSTRATION_SIZE = { width: 176, height: 120 };
const RECORD_CENTER = { cx: 120, cy: 60 };
const GROOVE_RADII = [27, 34, 41, 48];

interface RecordSleeveProps {
  icon: LucideIcon;
  variant: 'tonal' | 'destructive';
}

/** The illustration of empty and error states: a record sliding out of its sleeve. */
export function RecordSleeve({ icon: Glyph, variant }: RecordSleeveProps) {
  const { colors } = useTheme();
  const { containerStyle, contentColor } = useControlColors(variant);
  const labelColor = variant === 'tonal' ? colors.recordLabel : colors.errorContent;

  return (
    <View aria-hidden style={ILLUSTRATION_SIZE}>
      <Svg {...ILLUSTRATION_SIZE}>
        <Circle {...RECORD_CENTER} r={55} fill={colors.recordDisc} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            {...RECORD_CENTER}
            r={radius}
            fill="none"
            stroke={colors.recordGroove}
          />
        ))}
        <Circle {...RECORD_CENTER} r={18} fill={labelColor} />
        <Circle {...RECORD_CENTER} r={2.5} fill={colors.recordDisc} />
      </Svg>
      <View style={[layoutStyles.centerChildren, styles.sleeve, containerStyle]}>
        <Glyph size={42} strokeWidth={1.5} color={colors[contentColor]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: {
    position: 'absolute',
    top: 2,
    left: 1,
    width: 116,
    height: 116,
    borderRadius: radii.large,
  },
});
