import { createStore } from 'zustand/vanilla';

export function createQueueStore() {
  return createStore(() => ({}));
}
