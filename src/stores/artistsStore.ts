import { createStore } from 'zustand/vanilla';

export function createArtistsStore() {
  return createStore(() => ({}));
}
