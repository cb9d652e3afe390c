import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { Playlist } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes } from '@/theme/dimensions';

import { PlaylistRow } from './PlaylistRow';

interface PlaylistListItemProps {
  playlist: Playlist;
  highlight?: string;
  onOpen?: () => void;
}

export const PlaylistListItem = memo(function PlaylistListItem({
  playlist,
  highlight,
  onOpen,
}: PlaylistListItemProps) {
  const navigation = useAppNavigation();

  function openPlaylist() {
    onOpen?.();
    navigation.navigate('Playlist', { playlistId: playlist.id });
  }

  return (
    <PlaylistRow playlist={playlist} highlight={highlight} onPress={openPlaylist}>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="contentSecondary" />
    </PlaylistRow>
  );
});
