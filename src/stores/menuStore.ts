import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_MENU_LAYOUT,
  moveTile,
  restoreMenuLayout,
  setTileVisible,
  type MenuLayout,
  type TileKey,
} from '@/core/menu/menuLayout';

import type { PersistedFields } from './persistence/createPersistence';

interface MenuState {
  tiles: MenuLayout;
  setTileVisible(key: TileKey, visible: boolean): void;
  moveTile(key: TileKey, visibleIndex: number): void;
  setLayout(tiles: MenuLayout): void;
}

export function createMenuStore() {
  return createStore<MenuState>((set, get) => ({
    tiles: DEFAULT_MENU_LAYOUT,
    setTileVisible: (key, visible) => set({ tiles: setTileVisible(get().tiles, key, visible) }),
    moveTile: (key, visibleIndex) => set({ tiles: moveTile(get().tiles, key, visibleIndex) }),
    setLayout: (tiles) => set({ tiles }),
  }));
}

export const persistedMenu: PersistedFields<MenuState, Pick<MenuState, 'tiles'>> = {
  key: 'menu',
  version: 1,
  schema: z.object({
    tiles: z
      .array(z.object({ key: z.string(), visible: z.boolean() }))
      .transform(restoreMenuLayout),
  }),
  selectFields: ({ tiles }) => ({ tiles }),
};
