import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { selectIsPlayerOpen } from '@/stores/playerViewStore';
import type { ColorToken } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

import { ScreenVisibilityContext } from './ScreenVisibilityContext';
import { ThemedStatusBar } from './ThemedStatusBar';

interface ScreenProps extends ViewProps {
  backgroundColor?: ColorToken;
  /** Drawn behind the content and under the side insets, e.g. a gradient. */
  background?: ReactNode;
  /** Defaults to the style that contrasts with the theme. */
  statusBarStyle?: 'light-content' | 'dark-content';
}

/** Applies the side insets only: app bars apply the top inset and lists the bottom one. */
export function Screen({
  backgroundColor = 'screenBackground',
  background,
  statusBarStyle,
  style,
  ...viewProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isPlayerOpen = useStore(useServices().playerViewStore, selectIsPlayerOpen);

  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors[backgroundColor] }]}>
      {isFocused && <ThemedStatusBar barStyle={statusBarStyle} />}
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      <ScreenVisibilityContext value={isFocused && !isPlayerOpen}>
        <View
          {...viewProps}
          style={[layoutStyles.fill, { marginLeft: insets.left, marginRight: insets.right }, style]}
        />
      </ScreenVisibilityContext>
    </View>
  );
}
