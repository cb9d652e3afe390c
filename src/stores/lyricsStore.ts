import { createStore } from 'zustand/vanilla';

export function createLyricsStore() {
  return createStore(() => ({}));
}
