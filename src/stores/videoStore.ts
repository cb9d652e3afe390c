import { createStore } from 'zustand/vanilla';

export function createVideoStore() {
  return createStore(() => ({}));
}
