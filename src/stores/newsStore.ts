import { createStore } from 'zustand/vanilla';

export function createNewsStore() {
  return createStore(() => ({}));
}
