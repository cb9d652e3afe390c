import { createStore } from 'zustand/vanilla';

export function createPlaylistStore() {
  return createStore(() => ({}));
}
