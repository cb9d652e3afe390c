import { useStore } from 'zustand';

import { memoizeByReference } from '@/core/collections/memoizeByReference';
import type { Track } from '@/core/library/track';
import { findNewestCoverUris } from '@/core/menu/findNewestCoverUris';
import { describeLibrary, LOADING_SUBTITLE } from '@/core/menu/tileSubtitles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';
import { MenuTile } from '@/screens/home/menu/MenuTile';

import { CoverStack, MAX_COVER_COUNT } from './CoverStack';

const getCoverUris = memoizeByReference((songs: Track[]) =>
  findNewestCoverUris(songs, MAX_COVER_COUNT),
);

export function LibraryTile() {
  const { libraryStore } = useServices();
  const navigation = useAppNavigation();
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded);
  const songs = useValueWhileFocused(useStore(libraryStore, (state) => state.songs));

  return (
    <MenuTile
      tileKey="library"
      subtitle={isLoaded ? describeLibrary(songs.length) : LOADING_SUBTITLE}
      accessory={<CoverStack uris={getCoverUris(songs)} />}
      onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
    />
  );
}
