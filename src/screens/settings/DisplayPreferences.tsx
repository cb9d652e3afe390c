import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Divider } from '@/components/ui/Divider';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectOption } from '@/components/ui/SelectOption';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/stores/settingsStore';

import { LyricSizeSheet } from './LyricSizeSheet';
import { PreferenceGroup } from './PreferenceGroup';
import { NavigationRow } from './PreferenceRow';

const APPEARANCE_OPTIONS: SelectOption<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplayPreferences() {
  const { navigate } = useAppNavigation();
  const { appearance, lyricFontSize, updateSettings } = useStore(useServices().settingsStore);
  const [openSheet, setOpenSheet] = useState<'appearance' | 'lyricSize'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <PreferenceGroup title="Display">
      <NavigationRow
        icon={SunMoon}
        label="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setOpenSheet('appearance')}
      />
      <Divider />
      <NavigationRow
        icon={ALargeSmall}
        label="Lyrics text size"
        value={String(lyricFontSize)}
        onPress={() => setOpenSheet('lyricSize')}
      />
      <Divider />
      <NavigationRow
        icon={LayoutGrid}
        label="Edit menu"
        onPress={() => navigate('Tabs', { screen: 'Home', params: { isEditing: true } })}
      />
      <OptionSheet
        visible={openSheet === 'appearance'}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        onSelect={(value) => updateSettings({ appearance: value })}
        onClose={closeSheet}
      />
      <LyricSizeSheet
        visible={openSheet === 'lyricSize'}
        title="Lyrics text size"
        onClose={closeSheet}
      />
    </PreferenceGroup>
  );
}
