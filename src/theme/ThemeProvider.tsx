import { createContext, type ReactNode } from 'react';

import { themes, type ColorScheme } from './themes';

export const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Can be nested: the player screens use a dark provider in both color schemes. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}
