import { PlaylistLoader } from '@/components/playlists/PlaylistLoader';
import type { ScreenProps } from '@/navigation/routes';

import { PlaylistDetail } from './PlaylistDetail';

export function PlaylistScreen({ route }: ScreenProps<'Playlist'>) {
  return (
    <PlaylistLoader playlistId={route.params.playlistId}>
      {(playlist) => <PlaylistDetail playlist={playlist} />}
    </PlaylistLoader>
  );
}
