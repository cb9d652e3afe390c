import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from './IconButton';

const ICON_SIZE = 24;

export function BackButton({ variant }: { variant?: 'plain' | 'scrim' }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant={variant}
      iconSize={ICON_SIZE}
      onPress={() => navigation.goBack()}
    />
  );
}
