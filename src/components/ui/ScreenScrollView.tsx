import { ScrollView, type ScrollViewProps } from 'react-native';

import { useListContentStyle } from './useListContentStyle';

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const listContentStyle = useListContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[listContentStyle, contentContainerStyle]}
    />
  );
}
