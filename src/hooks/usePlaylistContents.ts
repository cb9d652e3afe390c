import { useMemo } from 'react';
import { useStore } from 'zustand';

import { formatTrackSummary } from '@/core/format/formatTrackSummary';
import type { Track } from '@/core/library/track';
import { findCoverTracks } from '@/core/playlists/findCoverTracks';
import type { PlaylistEntry } from '@/core/playlists/playlist';

import { useServices } from './useServices';

const UNKNOWN_TRACK = { durationMs: 0 };

interface PlaylistContents {
  /** Omits the entries whose track the library does not know. */
  tracks: Track[];
  /** "14 songs · 58 min", counting every entry. */
  summaryText: string;
  artworkUris: string[];
  thumbnailUris: string[];
  seedColor: string | undefined;
}

export function usePlaylistContents(entries: readonly PlaylistEntry[]): PlaylistContents {
  const tracksById = useStore(useServices().libraryStore, (state) => state.tracksById);

  return useMemo(() => {
    const entryTracks = entries.map((entry) => tracksById.get(entry.trackId));
    const tracks = entryTracks.filter((track) => track !== undefined);
    const coverTracks = findCoverTracks(tracks);
    return {
      tracks,
      summaryText: formatTrackSummary(entryTracks.map((track) => track ?? UNKNOWN_TRACK)),
      artworkUris: coverTracks.flatMap((track) => track.artworkUri ?? []),
      thumbnailUris: coverTracks.flatMap((track) => track.thumbnailUri ?? []),
      seedColor: coverTracks[0]?.seedColor,
    };
  }, [entries, tracksById]);
}
