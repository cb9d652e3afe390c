import Disc3 from 'lucide-react-native/icons/disc-3';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRound from 'lucide-react-native/icons/user-round';

import type { OverflowMenuItem } from '@/components/ui/OverflowMenu';
import { getAlbumId } from '@/core/library/albums';
import { getStoreArtistId } from '@/core/library/artists';
import type { Track } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

import { TrackCollectionMenu } from './TrackCollectionMenu';
import { TrackSummary } from './TrackSummary';

interface TrackMenuProps {
  track: Track;
  onClose: () => void;
  extraItems?: readonly OverflowMenuItem[];
  /** Omits the link to the screen that the menu was opened from. */
  omittedLink?: 'album' | 'artist';
}

/** It is open while mounted. */
export function TrackMenu({ track, onClose, extraItems = [], omittedLink }: TrackMenuProps) {
  const { linkService } = useServices();
  const navigation = useAppNavigation();

  function openAlbum() {
    navigation.navigate('Album', { albumId: getAlbumId(track) });
  }

  function openArtist() {
    const { artistName } = track;
    navigation.navigate('Artist', { artistName, artistId: getStoreArtistId(track, artistName) });
  }

  const linkItems = [
    { link: 'album', label: 'Go to album', icon: Disc3, onPress: openAlbum },
    { link: 'artist', label: 'Go to artist', icon: UserRound, onPress: openArtist },
  ].filter(({ link }) => link !== omittedLink);
  const shareItem = { label: 'Share', icon: Share2, onPress: () => linkService.shareTrack(track) };

  return (
    <TrackCollectionMenu
      title={track.title}
      header={<TrackSummary track={track} />}
      tracks={[track]}
      extraItems={[...linkItems, shareItem, ...extraItems]}
      onClose={onClose}
    />
  );
}
