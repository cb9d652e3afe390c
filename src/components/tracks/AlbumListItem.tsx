import { Artwork } from '@/components/ui/Artwork';
import type { Album } from '@/core/library/albums';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes } from '@/theme/dimensions';

import { HighlightedText } from './HighlightedText';
import { NavigationListItem } from './NavigationListItem';
import { SourceLine } from './SourceLine';
import { describeItem, describeThemeSong } from './trackLabels';

interface AlbumListItemProps {
  album: Album;
  highlight?: string;
  onOpen?: () => void;
}

export function AlbumListItem({ album, highlight, onOpen }: AlbumListItemProps) {
  const navigation = useAppNavigation();
  const { title, artistName, primaryTrack } = album;
  const themeSongText = describeThemeSong(primaryTrack);

  function openAlbum() {
    onOpen?.();
    navigation.navigate('Album', { albumId: album.id });
  }

  return (
    <NavigationListItem
      aria-label={`Album: ${describeItem(title, artistName, primaryTrack)}`}
      artwork={<Artwork uri={primaryTrack.thumbnailUri} size={sizes.trackCover} />}
      title={title}
      highlight={highlight}
      onPress={openAlbum}
    >
      <SourceLine track={primaryTrack} text={artistName} highlight={highlight} />
      {themeSongText ? (
        <HighlightedText
          text={themeSongText}
          highlight={highlight}
          variant="labelMedium"
          color="contentSecondary"
        />
      ) : null}
    </NavigationListItem>
  );
}
