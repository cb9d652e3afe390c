import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { StackParamList } from '@/navigation/routes';

/** Has only the methods that also exist outside a screen, as in a sheet or the player. */
export function useAppNavigation(): Pick<NavigationProp<StackParamList>, 'navigate' | 'goBack'> {
  return useNavigation<NavigationProp<StackParamList>>();
}
