import { useStore } from 'zustand';

import { describeSettings } from '@/core/menu/tileSubtitles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { MenuTile } from '@/screens/home/menu/MenuTile';

export function SettingsTile() {
  const navigation = useAppNavigation();
  const subtitle = useStore(useServices().settingsStore, describeSettings);

  return (
    <MenuTile
      tileKey="settings"
      subtitle={subtitle}
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
    />
  );
}
