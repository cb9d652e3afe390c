import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DeleteDownloadsSheet } from '@/components/downloads/DeleteDownloadsSheet';
import { Divider } from '@/components/ui/Divider';
import { formatBytes } from '@/core/format/formatBytes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { selectUsedBytes } from '@/stores/downloadStore';

import { PreferenceGroup } from './PreferenceGroup';
import { NavigationRow, PreferenceRow, SwitchRow } from './PreferenceRow';

export function DownloadPreferences() {
  const { settingsStore, downloadStore } = useServices();
  const { navigate } = useAppNavigation();
  const { preferHiRes, wifiOnly, updateSettings } = useStore(settingsStore);
  const usedBytes = useStore(downloadStore, selectUsedBytes);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <PreferenceGroup title="Downloads">
      <SwitchRow
        icon={AudioWaveform}
        label="Download quality"
        description={
          preferHiRes ? 'Hi-Res when available, otherwise 320k' : 'Always 320k, to save storage'
        }
        value={preferHiRes}
        onValueChange={(value) => updateSettings({ preferHiRes: value })}
      />
      <Divider />
      <SwitchRow
        icon={Wifi}
        label="Download over Wi-Fi only"
        value={wifiOnly}
        onValueChange={(value) => updateSettings({ wifiOnly: value })}
      />
      <Divider />
      <NavigationRow
        icon={HardDrive}
        label="Storage used"
        value={formatBytes(usedBytes)}
        onPress={() => navigate('Downloads')}
      />
      <Divider />
      <PreferenceRow
        icon={Trash}
        label="Delete all downloads"
        destructive
        disabled={usedBytes === 0}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <DeleteDownloadsSheet
        visible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </PreferenceGroup>
  );
}
