import { createStore } from 'zustand/vanilla';

export function createTransferStore() {
  return createStore(() => ({}));
}
