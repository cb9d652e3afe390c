import ListMusic from 'lucide-react-native/icons/list-music';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

export function ShareAndQueueButtons() {
  const { linkService, playerViewStore } = useServices();
  const track = useCurrentTrack();
  const { setPlayerSheet } = playerViewStore.getState();

  return (
    <View style={styles.row}>
      <IconButton
        icon={Share2}
        label="Share"
        disabled={!track}
        onPress={() => track && linkService.shareTrack(track)}
      />
      <IconButton
        icon={ListMusic}
        label="Queue"
        onPress={() => setPlayerSheet({ kind: 'queue' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing[10] },
});
