import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { AppServices } from '@/createAppServices';
import type { ColorScheme } from '@/theme/themes';

/** Resolves the `appearance` setting, and applies it to the system's own views. */
export function useAppColorScheme({ platform, settingsStore }: AppServices): ColorScheme {
  const appearance = useStore(settingsStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    platform.setAppearance(appearance);
  }, [platform, appearance]);

  return appearance === 'system' ? systemColorScheme : appearance;
}
