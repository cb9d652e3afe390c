import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView, type SceneRendererProps } from 'react-native-tab-view';

import { FilterChipRow } from '@/components/ui/FilterChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTopAppBar } from '@/components/ui/LargeTopAppBar';
import { Screen } from '@/components/ui/Screen';
import type { SelectOption } from '@/components/ui/SelectOption';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LibraryTab } from '@/stores/libraryStore';

import { AlbumsTab } from './AlbumsTab';
import { ArtistsTab } from './ArtistsTab';
import { SongsTab } from './SongsTab';
import { SortSheet } from './SortSheet';

const TAB_OPTIONS: SelectOption<LibraryTab>[] = [
  { value: 'songs', label: 'Songs' },
  { value: 'albums', label: 'Albums' },
  { value: 'artists', label: 'Artists' },
];
const ROUTES = TAB_OPTIONS.map(({ value }) => ({ key: value }));

function renderScene({ route, layout }: SceneRendererProps & { route: { key: LibraryTab } }) {
  switch (route.key) {
    case 'songs':
      return <SongsTab />;
    case 'albums':
      return <AlbumsTab width={layout.width} />;
    case 'artists':
      return <ArtistsTab />;
  }
}

export function LibraryScreen() {
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const [tab, setTab] = useState<LibraryTab>('songs');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  const actions = (
    <>
      <IconButton
        icon={ListMusic}
        label="Playlists"
        variant="outlined"
        onPress={() => navigation.navigate('Playlists')}
      />
      <IconButton
        icon={ArrowUpDown}
        label="Sort"
        variant="outlined"
        onPress={() => setIsSortSheetVisible(true)}
      />
    </>
  );

  return (
    <Screen>
      <LargeTopAppBar title="Library" actions={actions}>
        <FilterChipRow options={TAB_OPTIONS} selectedValue={tab} onSelect={setTab} />
      </LargeTopAppBar>
      <TabView
        lazy
        animationEnabled={!isMotionReduced}
        navigationState={{ index: ROUTES.findIndex(({ key }) => key === tab), routes: ROUTES }}
        onIndexChange={(index) => setTab(ROUTES[index]?.key ?? tab)}
        renderTabBar={() => null}
        renderScene={renderScene}
      />
      <SortSheet
        tab={tab}
        visible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Screen>
  );
}
