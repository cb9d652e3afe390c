import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { useProductMenuItems } from '@/components/downloads/useProductMenuItems';
import { TrackCollectionMenu } from '@/components/tracks/TrackCollectionMenu';
import { TrackSummary } from '@/components/tracks/TrackSummary';
import { IconButton } from '@/components/ui/IconButton';
import type { Album } from '@/core/library/albums';
import { useServices } from '@/hooks/useServices';

/** The buttons of the album's app bar, and the menu that one of them opens. */
export function AlbumActions({ album }: { album: Album }) {
  const { linkService } = useServices();
  const downloadMenu = useProductMenuItems(album.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { title, artistName, primaryTrack } = album;
  const storeUrl = primaryTrack.source === 'store' ? primaryTrack.storeUrl : undefined;
  const storeItems = storeUrl
    ? [{ label: 'View in store', icon: ExternalLink, onPress: () => linkService.openUrl(storeUrl) }]
    : [];

  return (
    <>
      <IconButton
        icon={Share2}
        label="Share"
        onPress={() => linkService.shareLink(`${title} / ${artistName}`, storeUrl)}
      />
      <IconButton icon={Ellipsis} label="Album options" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <TrackCollectionMenu
          title={title}
          header={<TrackSummary track={{ ...primaryTrack, title, artistName }} />}
          tracks={album.tracks}
          extraItems={[...storeItems, ...downloadMenu.items]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {downloadMenu.sheet}
    </>
  );
}
