import { createStore } from 'zustand/vanilla';

export function createSearchStore() {
  return createStore(() => ({}));
}
