import { useState } from 'react';
import { useStore } from 'zustand';

import { AUTO_PLAYLIST_APPEARANCES } from '@/components/playlists/autoPlaylistAppearances';
import { AutoPlaylistArtwork } from '@/components/playlists/AutoPlaylistArtwork';
import { CollectionHeader } from '@/components/tracks/CollectionHeader';
import { CollectionLayout } from '@/components/tracks/CollectionLayout';
import { TrackListItem } from '@/components/tracks/TrackListItem';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { useListPlayback } from '@/components/tracks/useListPlayback';
import { AppText } from '@/components/ui/AppText';
import { ErrorView } from '@/components/ui/ErrorView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { formatTrackSummary } from '@/core/format/formatTrackSummary';
import type { Track } from '@/core/library/track';
import type { AutoPlaylistKind } from '@/core/playlists/autoPlaylists';
import { useAutoPlaylistTracks } from '@/hooks/useAutoPlaylistTracks';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme/useTheme';

function NoTracks({ kind }: { kind: AutoPlaylistKind }) {
  const { libraryStore, playHistoryStore, playlistService, playlistStore } = useServices();
  const isLibraryLoaded = useStore(libraryStore, (state) => state.isLoaded);
  const isHistoryLoaded = useStore(playHistoryStore, (state) => state.isLoaded);
  const hasLoadFailed = useStore(playlistStore, (state) => state.hasLoadFailed);
  const { icon, emptyMessage } = AUTO_PLAYLIST_APPEARANCES[kind];

  if (hasLoadFailed) {
    return (
      <ErrorView
        onRetry={playlistService.loadSavedState}
        message="Your listening history couldn't be read."
      />
    );
  }
  if (!isLibraryLoaded || !isHistoryLoaded) return <SkeletonList />;
  return <StatusView icon={icon} title="No tracks yet" message={emptyMessage} />;
}

export function AutoPlaylistScreen({ route }: ScreenProps<'AutoPlaylist'>) {
  const { kind } = route.params;
  const { title, description, color } = AUTO_PLAYLIST_APPEARANCES[kind];
  const { colors } = useTheme();
  const tracks = useAutoPlaylistTracks(kind);
  const { canPlay, playAll, playFromTrack } = useListPlayback(tracks, { kind: 'playlist', title });
  const [menuTrack, setMenuTrack] = useState<Track>();

  const header = (
    <CollectionHeader
      title={title}
      artwork={<AutoPlaylistArtwork kind={kind} tracks={tracks} shadow="elevationCover" />}
      canPlay={canPlay}
      onPlay={playAll}
    >
      <AppText variant="titleSmall">{description}</AppText>
      <AppText variant="bodySmall" color="contentSecondary">
        {formatTrackSummary(tracks)}
      </AppText>
    </CollectionHeader>
  );

  return (
    <>
      <CollectionLayout
        title={title}
        seedColor={colors[color]}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoTracks kind={kind} />}
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => (
          <TrackListItem track={item} onPress={playFromTrack} onMenuPress={setMenuTrack} />
        )}
      />
      {menuTrack && <TrackMenu track={menuTrack} onClose={() => setMenuTrack(undefined)} />}
    </>
  );
}
