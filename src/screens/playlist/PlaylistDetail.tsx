import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';

import { AddTracksSheet } from '@/components/playlists/AddTracksSheet';
import { CollectionHeader } from '@/components/tracks/CollectionHeader';
import { CollectionLayout } from '@/components/tracks/CollectionLayout';
import { AppText } from '@/components/ui/AppText';
import { ArtworkMosaic } from '@/components/ui/ArtworkMosaic';
import { IconButton } from '@/components/ui/IconButton';
import { StatusView } from '@/components/ui/StatusView';
import { isPlayable } from '@/core/library/track';
import { getTrackIds } from '@/core/playlists/entryEdits';
import type { Playlist, PlaylistEntry } from '@/core/playlists/playlist';
import { usePlaylistContents } from '@/hooks/usePlaylistContents';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';

import { MissingTrackNotices } from './MissingTrackNotices';
import { PlaylistActions } from './PlaylistActions';
import { PlaylistEntryMenu } from './PlaylistEntryMenu';
import { PlaylistEntryRow } from './PlaylistEntryRow';

/** Unavailable entries are queued too: the player skips them, or plays them once they return. */
function usePlaylistPlayback({ name, entries }: Playlist) {
  const { playbackController } = useServices();
  const playAll = useCallback(
    (options: { shuffle: boolean } | { startIndex: number }) =>
      playbackController.playTracks({
        ...options,
        trackIds: getTrackIds(entries),
        source: { kind: 'playlist', title: name },
      }),
    [playbackController, name, entries],
  );
  const playFromEntry = useCallback(
    (entry: PlaylistEntry) => playAll({ startIndex: entries.indexOf(entry) }),
    [playAll, entries],
  );
  return { playAll, playFromEntry };
}

export function PlaylistDetail({ playlist }: { playlist: Playlist }) {
  const { name, entries } = playlist;
  const { tracks, summaryText, artworkUris, seedColor } = usePlaylistContents(entries);
  const { playAll, playFromEntry } = usePlaylistPlayback(playlist);
  const [menuEntry, setMenuEntry] = useState<PlaylistEntry>();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add tracks', icon: Plus, onPress: () => setIsAdding(true) };

  const header = (
    <>
      <CollectionHeader
        title={name}
        artwork={
          <ArtworkMosaic uris={artworkUris} size="fill" radius="large" shadow="elevationCover" />
        }
        canPlay={tracks.some(isPlayable)}
        onPlay={playAll}
        extraAction={
          entries.length > 0 && (
            <IconButton {...addAction} variant="outlined" size={sizes.touchTarget} />
          )
        }
      >
        <AppText variant="bodySmall" color="contentSecondary">
          {summaryText}
        </AppText>
      </CollectionHeader>
      <MissingTrackNotices entries={entries} />
    </>
  );

  return (
    <>
      <CollectionLayout
        title={name}
        seedColor={seedColor}
        actions={<PlaylistActions playlist={playlist} tracks={tracks} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StatusView icon={ListMusic} title="No tracks yet" action={addAction} />
        }
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        renderItem={({ item }) => (
          <PlaylistEntryRow entry={item} onPlay={playFromEntry} onMenuPress={setMenuEntry} />
        )}
      />
      {menuEntry && (
        <PlaylistEntryMenu
          playlist={playlist}
          entry={menuEntry}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
      {isAdding && <AddTracksSheet playlist={playlist} onClose={() => setIsAdding(false)} />}
    </>
  );
}
