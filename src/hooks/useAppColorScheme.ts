import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { AppStores } from '@/stores/createAppStores';
import type { ColorScheme } from '@/theme/themes';

export function useAppColorScheme(settingsStore: AppStores['settingsStore']): ColorScheme {
  const appearance = useStore(settingsStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemColorScheme : appearance;
}
