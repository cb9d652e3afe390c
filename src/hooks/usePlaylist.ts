import { useStore } from 'zustand';

import type { Playlist } from '@/core/playlists/playlist';

import { useServices } from './useServices';

export function usePlaylist(playlistId: string): Playlist | undefined {
  return useStore(useServices().playlistStore, (state) => state.playlists.get(playlistId));
}
