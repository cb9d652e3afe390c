import { getTrackIds } from '@/core/playlists/entryEdits';
import { countPlays } from '@/core/playlists/playHistory';
import { selectSortedPlaylists } from '@/stores/playlistStore';

import type { TestApp } from './launchTestApp';

export function createPlaylist({ playlistStore }: TestApp, trackIds: string[], name = 'Drive') {
  return playlistStore.getState().createPlaylist(name, trackIds);
}

/** Returns each playlist's track ids by its name. */
export function getPlaylists({ playlistStore }: TestApp) {
  const playlists = selectSortedPlaylists(playlistStore.getState());
  return Object.fromEntries(playlists.map(({ name, entries }) => [name, getTrackIds(entries)]));
}

export function getPlayCount({ playHistoryStore }: TestApp, trackId: string) {
  return countPlays(playHistoryStore.getState().history, trackId);
}
