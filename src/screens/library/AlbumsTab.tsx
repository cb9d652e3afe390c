import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { getLocalAlbums } from '@/core/library/albums';
import { sortAlbums } from '@/core/library/sorting';
import { useServices } from '@/hooks/useServices';
import { useTrackSources } from '@/hooks/useTrackSources';
import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { AlbumCard } from './AlbumCard';
import { getColumnCount, gridStyles } from './albumGrid';
import { LibraryList } from './LibraryList';

const SKELETON_ROW_COUNT = 3;

function AlbumGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <SkeletonGroup style={[layoutStyles.contentColumn, gridStyles.grid, styles.skeleton]}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[gridStyles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <SkeletonBlock width="100%" height={sizes.detailCover} radius="large" />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width="45%" height={10} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function AlbumsTab({ width }: { width: number }) {
  const albums = getLocalAlbums(useTrackSources());
  const sortOrder = useStore(useServices().libraryStore, (state) => state.sortOrders.albums);
  const columnCount = getColumnCount(width);

  return (
    <LibraryList
      key={sortOrder}
      list={sortAlbums(albums, sortOrder)}
      columnCount={columnCount}
      skeleton={<AlbumGridSkeleton columnCount={columnCount} />}
      renderItem={(album) => <AlbumCard album={album} />}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
