import { createStore } from 'zustand/vanilla';

export function createPlaybackStore() {
  return createStore(() => ({}));
}
