import { memo } from 'react';

import type { Artist } from '@/api/types';
import { HighlightedText } from '@/components/tracks/HighlightedText';
import { Artwork } from '@/components/ui/Artwork';
import { PressableRow } from '@/components/ui/PressableRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { FollowButton } from './FollowButton';

interface StoreArtistListItemProps extends Pick<Artist, 'id' | 'name'> {
  imageUri: string | undefined;
  highlight?: string;
}

/** An artist of the store, with the Follow button. */
export const StoreArtistListItem = memo(function StoreArtistListItem({
  id,
  name,
  imageUri,
  highlight,
}: StoreArtistListItemProps) {
  const navigation = useAppNavigation();
  return (
    <PressableRow
      aria-label={name}
      onPress={() => navigation.navigate('Artist', { artistName: name, artistId: id })}
      trailing={<FollowButton artistId={id} artistName={name} size="small" />}
    >
      <Artwork uri={imageUri} size={sizes.trackCover} radius="full" />
      <HighlightedText
        text={name}
        highlight={highlight}
        variant="titleSmall"
        numberOfLines={2}
        style={layoutStyles.fill}
      />
    </PressableRow>
  );
});
