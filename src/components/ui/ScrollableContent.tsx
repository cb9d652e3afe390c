import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useListContentStyle } from './useListContentStyle';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScrollableContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const listContentStyle = useListContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...scrollViewProps}
      contentContainerStyle={[listContentStyle, contentContainerStyle]}
    />
  );
}
