import { createStore } from 'zustand/vanilla';

export function createDownloadStore() {
  return createStore(() => ({}));
}
