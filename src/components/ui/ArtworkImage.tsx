import Disc3 from 'lucide-react-native/icons/disc-3';
import { useState } from 'react';
import { View } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/useTheme';

const FALLBACK_ICON_SIZE = '46%';

/** Fills its parent with the image at `uri`, or with a disc icon when there is none to load. */
export function ArtworkImage({ uri }: { uri?: string | null }) {
  const { CachedImage } = usePlatform().components;
  const { colors } = useTheme();
  // A recycled list row keeps its state, so the failure is stored per URI instead of as a flag.
  const [failedUri, setFailedUri] = useState<string>();

  if (!uri || uri === failedUri) {
    return (
      <View style={[layoutStyles.fill, layoutStyles.centerChildren]}>
        <Disc3 size={FALLBACK_ICON_SIZE} color={colors.contentSecondary} strokeWidth={1.5} />
      </View>
    );
  }
  // The key prevents a recycled row from showing its previous image while the next one loads.
  return (
    <CachedImage key={uri} uri={uri} style={layoutStyles.fill} onError={() => setFailedUri(uri)} />
  );
}
