import { useState } from 'react';

import { CollectionLayout } from '@/components/tracks/CollectionLayout';
import { TrackMenu } from '@/components/tracks/TrackMenu';
import { useListPlayback } from '@/components/tracks/useListPlayback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Album } from '@/core/library/albums';
import type { Track } from '@/core/library/track';

import { AlbumActions } from './AlbumActions';
import { AlbumHeader } from './AlbumHeader';
import { AlbumTrackRow } from './AlbumTrackRow';

export function AlbumDetail({ album }: { album: Album }) {
  const { title, tracks } = album;
  const { canPlay, playAll, playFromTrack } = useListPlayback(tracks, { kind: 'album', title });
  const [menuTrack, setMenuTrack] = useState<Track>();
  const hasSeveralDiscs = tracks[0]?.discNumber !== tracks.at(-1)?.discNumber;

  function renderTrack({ item: track, index }: { item: Track; index: number }) {
    const isFirstOfDisc = tracks[index - 1]?.discNumber !== track.discNumber;
    return (
      <>
        {hasSeveralDiscs && isFirstOfDisc && (
          <SectionHeader variant="overline" title={`Disc ${track.discNumber}`} />
        )}
        <AlbumTrackRow
          track={track}
          album={album}
          hasDivider={!isFirstOfDisc}
          onPlay={playFromTrack}
          onMenuPress={setMenuTrack}
        />
      </>
    );
  }

  return (
    <>
      <CollectionLayout
        title={title}
        seedColor={album.primaryTrack.seedColor}
        actions={<AlbumActions album={album} />}
        ListHeaderComponent={<AlbumHeader album={album} canPlay={canPlay} onPlay={playAll} />}
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={renderTrack}
      />
      {menuTrack && (
        <TrackMenu track={menuTrack} omittedLink="album" onClose={() => setMenuTrack(undefined)} />
      )}
    </>
  );
}
