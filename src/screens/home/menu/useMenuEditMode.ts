import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from '@/navigation/routes';

type HomeScreenProps = BottomTabScreenProps<TabParamList, 'Home'>;

/** Edit mode is a route parameter, so that Settings can open it. */
export function useMenuEditMode() {
  const navigation = useNavigation<HomeScreenProps['navigation']>();
  const { params } = useRoute<HomeScreenProps['route']>();
  const setIsEditing = useCallback(
    (isEditing: boolean) => navigation.setParams({ isEditing }),
    [navigation],
  );
  return { isEditing: params?.isEditing ?? false, setIsEditing };
}
