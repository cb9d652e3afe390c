import { StatusBar, type StatusBarProps } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Without `barStyle`, the icons contrast with the theme's background. */
export function ThemedStatusBar({ barStyle }: Pick<StatusBarProps, 'barStyle'>) {
  const themeBarStyle = useTheme().colorScheme === 'dark' ? 'light-content' : 'dark-content';
  return <StatusBar animated barStyle={barStyle ?? themeBarStyle} />;
}
