import Plus from 'lucide-react-native/icons/plus';

import { AppText } from '@/components/ui/AppText';
import { IconContainer } from '@/components/ui/IconContainer';
import { PressableRow } from '@/components/ui/PressableRow';
import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

export function NewPlaylistRow({ onPress }: { onPress: () => void }) {
  return (
    <PressableRow minHeight={sizes.productRow} onPress={onPress}>
      <IconContainer icon={Plus} size={sizes.productCover} iconSize={sizes.iconBar} />
      <AppText variant="titleSmall" color="accentContent" style={layoutStyles.fill}>
        New playlist
      </AppText>
    </PressableRow>
  );
}
