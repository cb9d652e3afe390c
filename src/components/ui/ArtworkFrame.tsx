import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, type RadiusToken } from '@/theme/dimensions';
import { shadows } from '@/theme/effects';

export interface ArtworkFrameProps {
  /** The side length, or `fill` for a square as wide as the parent. */
  size: number | 'fill';
  /** `full` makes the artwork round. */
  radius?: RadiusToken;
  shadow?: keyof typeof shadows;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ArtworkFrame({
  size,
  radius = 'small',
  shadow,
  dimmed = false,
  style,
  children,
}: ArtworkFrameProps & { children: ReactNode }) {
  const styles = useStyles();
  const cornerStyle = { borderRadius: radii[radius] };
  return (
    <View
      aria-hidden
      style={[
        size === 'fill' ? styles.fill : { width: size, height: size },
        cornerStyle,
        shadow && { boxShadow: shadows[shadow] },
        dimmed && styles.dimmed,
        style,
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.content, cornerStyle]}>{children}</View>
      <View style={[StyleSheet.absoluteFill, styles.innerBorder, cornerStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  fill: { width: '100%', aspectRatio: 1 },
  dimmed: { opacity: 0.42 },
  content: { overflow: 'hidden', backgroundColor: colors.containerHigh },
  innerBorder: { borderWidth: sizes.border, borderColor: colors.artworkOutline },
}));
