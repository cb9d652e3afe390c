import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackParamList } from '@/navigation/routes';

/** Pushes the detail screen, because `navigate` would replace the item of one that is open. */
export function useOpenNewsItem(newsId: string): () => void {
  const navigation = useNavigation();
  const params: StackParamList['NewsDetail'] = { newsId };
  return () => {
    // The screen loses focus at the first tap, so a double tap pushes once.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('NewsDetail', params));
  };
}
