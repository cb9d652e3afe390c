import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '@/theme/colors';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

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
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const themeStatusBarStyle = colorScheme === 'dark' ? 'light-content' : 'dark-content';

  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors[backgroundColor] }]}>
      {isFocused && <StatusBar animated barStyle={statusBarStyle ?? themeStatusBarStyle} />}
      {background ? <View style={StyleSheet.absoluteFill}>{background}</View> : null}
      <View
        {...viewProps}
        style={[layoutStyles.fill, { marginLeft: insets.left, marginRight: insets.right }, style]}
      />
    </View>
  );
}
