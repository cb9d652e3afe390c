import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function CloseVideoButton() {
  const navigation = useAppNavigation();
  return <IconButton icon={X} label="Close video" onPress={() => navigation.goBack()} />;
}
