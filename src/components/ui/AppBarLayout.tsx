import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/dimensions';

import { BackButton } from './BackButton';

const MAX_ACTION_COUNT = 2;

export interface AppBarControls {
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Up to two icon buttons, or one small button. */
  actions?: ReactNode;
}

/** A bar below the status bar that keeps `children` centered between its controls. */
export function AppBarLayout({
  leading = <BackButton />,
  actions,
  children,
}: AppBarControls & { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={styles.controls}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.controls, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.appBar,
    paddingHorizontal: spacing[10],
  },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget * MAX_ACTION_COUNT,
  },
  actions: { justifyContent: 'flex-end' },
  center: { flexShrink: 1 },
});
