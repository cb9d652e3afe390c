import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that evaluates `createStyles` once per color scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByColorScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByColorScheme[theme.colorScheme] ??= StyleSheet.create(createStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
