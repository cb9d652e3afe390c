import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export function createMenuStore() {
  return createStore(() => ({}));
}

export const persistedMenu = {
  key: 'menu',
  version: 1,
  schema: z.object({}),
  selectFields: () => ({}),
};
