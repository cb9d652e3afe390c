import { createStore } from 'zustand/vanilla';

export function createKaraokeStore() {
  return createStore(() => ({}));
}
