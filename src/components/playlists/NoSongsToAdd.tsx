import Library from 'lucide-react-native/icons/library';
import { useStore } from 'zustand';

import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/hooks/useServices';

export function NoSongsToAdd({ onPurchasesPress }: { onPurchasesPress: () => void }) {
  const { libraryService, libraryStore } = useServices();
  const hasMusicAccess = useStore(libraryStore, (state) => state.musicPermission === 'granted');

  return (
    <ScrollableContent>
      <StatusView
        icon={Library}
        title="No music yet"
        message="Playlists are made from your downloads and the music on this phone."
        action={
          hasMusicAccess
            ? { label: 'Go to Purchases', onPress: onPurchasesPress }
            : { label: 'Allow music access', onPress: libraryService.requestMusicAccess }
        }
      />
    </ScrollableContent>
  );
}
