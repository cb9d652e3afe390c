export const TILE_KEYS = [
  'purchases',
  'library',
  'playlists',
  'artistNews',
  'carryOver',
  'settings',
] as const;

export type TileKey = (typeof TILE_KEYS)[number];

/** Holds every tile once, in menu order. At least one tile is visible. */
export type MenuLayout = readonly { key: TileKey; visible: boolean }[];

export const DEFAULT_MENU_LAYOUT: MenuLayout = TILE_KEYS.map((key) => ({ key, visible: true }));

export function getVisibleKeys(layout: MenuLayout): TileKey[] {
  return layout.filter((tile) => tile.visible).map((tile) => tile.key);
}

export function getHiddenKeys(layout: MenuLayout): TileKey[] {
  return layout.filter((tile) => !tile.visible).map((tile) => tile.key);
}

export function canHideTile(layout: MenuLayout): boolean {
  return getVisibleKeys(layout).length > 1;
}

/** The tile keeps its index. The last visible tile is not hidden. */
export function setTileVisible(layout: MenuLayout, key: TileKey, visible: boolean): MenuLayout {
  if (!visible && !canHideTile(layout)) return layout;
  return layout.map((tile) => (tile.key === key ? { key, visible } : tile));
}

/** `visibleIndex` counts visible tiles only. An index out of range changes nothing. */
export function moveTile(layout: MenuLayout, key: TileKey, visibleIndex: number): MenuLayout {
  const targetKey = getVisibleKeys(layout)[visibleIndex];
  if (!targetKey) return layout;

  const targetIndex = layout.findIndex((tile) => tile.key === targetKey);
  const tiles = layout.filter((tile) => tile.key !== key);
  tiles.splice(targetIndex, 0, { key, visible: true });
  return tiles;
}

function isTileKey(key: string): key is TileKey {
  return TILE_KEYS.some((tileKey) => tileKey === key);
}

/** Accepts the tiles saved by any release: drops unknown keys and appends missing ones. */
export function restoreMenuLayout(savedTiles: { key: string; visible: boolean }[]): MenuLayout {
  const visibilityByKey = new Map(savedTiles.map(({ key, visible }) => [key, visible]));
  const keys = [...new Set([...visibilityByKey.keys(), ...TILE_KEYS])].filter(isTileKey);
  const layout = keys.map((key) => ({ key, visible: visibilityByKey.get(key) ?? true }));
  return layout.some((tile) => tile.visible) ? layout : DEFAULT_MENU_LAYOUT;
}
