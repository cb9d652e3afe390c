import { describePlaylists } from '@/core/menu/tileSubtitles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MenuTile } from '@/screens/home/menu/MenuTile';

export function PlaylistsTile() {
  const navigation = useAppNavigation();
  return (
    <MenuTile
      tileKey="playlists"
      subtitle={describePlaylists([])}
      onPress={() => navigation.navigate('Playlists')}
    />
  );
}
