import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

interface CardProps extends ViewProps {
  /** A `group` has no padding and clips its rows to its corners. */
  variant?: 'padded' | 'group';
}

export function Card({ variant = 'padded', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    borderWidth: sizes.border,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.containerDefault,
  },
  padded: { padding: spacing[16], borderRadius: radii.extraLarge },
  group: { overflow: 'hidden', borderRadius: radii.large },
}));
