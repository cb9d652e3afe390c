import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Languages from 'lucide-react-native/icons/languages';
import Speech from 'lucide-react-native/icons/speech';
import { useStore } from 'zustand';

import type { OverflowMenuItem } from '@/components/ui/OverflowMenu';
import { useServices } from '@/hooks/useServices';

function useAnnotationSwitches(): OverflowMenuItem[] {
  const { lyricsStore, settingsStore } = useServices();
  const lines = useStore(lyricsStore, (state) => state.timeline.lines);
  const { showPhoneticText, showTranslation, updateSettings } = useStore(settingsStore);

  const items: OverflowMenuItem[] = [];
  if (lines.some((line) => line.phoneticText)) {
    items.push({
      label: 'Show pronunciation',
      icon: Speech,
      checked: showPhoneticText,
      onPress: () => updateSettings({ showPhoneticText: !showPhoneticText }),
    });
  }
  if (lines.some((line) => line.translation)) {
    items.push({
      label: 'Show translation',
      icon: Languages,
      checked: showTranslation,
      onPress: () => updateSettings({ showTranslation: !showTranslation }),
    });
  }
  return items;
}

function useFileActions(): OverflowMenuItem[] {
  const { lyricsStore, lyricsService } = useServices();
  const { addLyricsFile, removeLyricsFile } = lyricsService;
  const hasAddedFile = useStore(lyricsStore, (state) => state.hasAddedFile);

  if (!hasAddedFile) return [{ label: 'Add lyrics file', icon: FilePlus, onPress: addLyricsFile }];
  return [
    { label: 'Replace lyrics file', icon: FileText, onPress: addLyricsFile },
    { label: 'Remove lyrics file', icon: FileX, destructive: true, onPress: removeLyricsFile },
  ];
}

/** A switch for each annotation that the lyrics have, then the lyrics file actions. */
export function useLyricsMenuItems(): OverflowMenuItem[] {
  return [...useAnnotationSwitches(), ...useFileActions()];
}
