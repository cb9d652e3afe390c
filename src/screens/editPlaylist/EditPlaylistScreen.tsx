import { PlaylistLoader } from '@/components/playlists/PlaylistLoader';
import type { ScreenProps } from '@/navigation/routes';

import { PlaylistEditor } from './PlaylistEditor';

export function EditPlaylistScreen({ route }: ScreenProps<'EditPlaylist'>) {
  return (
    <PlaylistLoader playlistId={route.params.playlistId}>
      {(playlist) => <PlaylistEditor playlist={playlist} />}
    </PlaylistLoader>
  );
}
