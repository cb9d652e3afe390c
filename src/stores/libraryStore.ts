import { createStore } from 'zustand/vanilla';

export function createLibraryStore() {
  return createStore(() => ({}));
}
