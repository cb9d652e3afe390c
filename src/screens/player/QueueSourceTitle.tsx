import { View, type TextProps } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/hooks/useServices';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

const BAR_TEXT_PROPS: TextProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

export function QueueSourceTitle() {
  const source = useStore(useServices().queueStore, (state) => state.source);
  return (
    <View accessible>
      <AppText {...BAR_TEXT_PROPS} variant="labelMedium" color="playerContentSecondary" centered>
        {source ? `Playing from ${source.kind}` : 'Playing from'}
      </AppText>
      <AppText {...BAR_TEXT_PROPS} variant="labelLarge" color="playerContentPrimary" centered>
        {source?.title ?? 'Your queue'}
      </AppText>
    </View>
  );
}
