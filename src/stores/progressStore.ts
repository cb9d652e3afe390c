import { createStore } from 'zustand/vanilla';

export function createProgressStore() {
  return createStore(() => ({}));
}
