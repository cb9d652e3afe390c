import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { IconButton } from '@/components/ui/IconButton';

const BUTTON_SIZE = 32;

export function TrackMenuButton({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <IconButton
      icon={Ellipsis}
      label={`More options for ${title}`}
      size={BUTTON_SIZE}
      color="contentSecondary"
      onPress={onPress}
    />
  );
}
