import { View } from 'react-native';
import { useStore } from 'zustand';

import { BarText } from '@/components/player/BarText';
import { useServices } from '@/hooks/useServices';

export function QueueSourceTitle() {
  const source = useStore(useServices().queueStore, (state) => state.source);
  return (
    <View accessible>
      <BarText variant="labelMedium" color="playerContentSecondary" centered>
        {source ? `Playing from ${source.kind}` : 'Playing from'}
      </BarText>
      <BarText variant="labelLarge" color="playerContentPrimary" centered>
        {source?.title ?? 'Your queue'}
      </BarText>
    </View>
  );
}
