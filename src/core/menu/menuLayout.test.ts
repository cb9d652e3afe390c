import {
  DEFAULT_MENU_LAYOUT,
  getHiddenKeys,
  getVisibleKeys,
  moveTile,
  restoreMenuLayout,
  setTileVisible,
  TILE_KEYS,
} from './menuLayout';

function buildLayout(visibleKeys) {
  return TILE_KEYS.map((key) => ({ key, visible: visibleKeys.includes(key) }));
}

describe('setTileVisible', () => {
  test('hides a tile', () => {
    expect(getHiddenKeys(setTileVisible(DEFAULT_MENU_LAYOUT, 'library', false))).toEqual([
      'library',
    ]);
  });

  test('shows a tile at its previous index', () => {
    const layout = setTileVisible(DEFAULT_MENU_LAYOUT, 'library', false);

    expect(setTileVisible(layout, 'library', true)).toEqual(DEFAULT_MENU_LAYOUT);
  });

  test('keeps the last visible tile', () => {
    const layout = setTileVisible(buildLayout(['library']), 'library', false);

    expect(getVisibleKeys(layout)).toEqual(['library']);
  });
});

describe('moveTile', () => {
  const LAYOUT = buildLayout(['purchases', 'playlists', 'settings']);

  test.each([
    ['settings', 0, ['settings', 'purchases', 'playlists']],
    ['purchases', 1, ['playlists', 'purchases', 'settings']],
    ['purchases', 2, ['playlists', 'settings', 'purchases']],
    ['playlists', 1, ['purchases', 'playlists', 'settings']],
  ])('moves %s to visible index %i, past hidden tiles', (key, index, expected) => {
    expect(getVisibleKeys(moveTile(LAYOUT, key, index))).toEqual(expected);
  });

  test.each([-1, 3])('ignores the out-of-range index %i', (index) => {
    expect(moveTile(LAYOUT, 'playlists', index)).toBe(LAYOUT);
  });
});

describe('restoreMenuLayout', () => {
  test('drops an unknown key', () => {
    const savedTiles = [{ key: 'radio', visible: true }, ...DEFAULT_MENU_LAYOUT];

    expect(restoreMenuLayout(savedTiles)).toEqual(DEFAULT_MENU_LAYOUT);
  });

  test('drops a repeated key', () => {
    const savedTiles = [...DEFAULT_MENU_LAYOUT, { key: 'library', visible: true }];

    expect(restoreMenuLayout(savedTiles)).toEqual(DEFAULT_MENU_LAYOUT);
  });

  test('appends a missing tile as visible', () => {
    const savedTiles = buildLayout(['library']).slice(1);

    expect(restoreMenuLayout(savedTiles)).toEqual([
      ...savedTiles,
      { key: 'purchases', visible: true },
    ]);
  });

  test('returns the default layout when only an unknown tile is visible', () => {
    const savedTiles = [{ key: 'radio', visible: true }, ...buildLayout([])];

    expect(restoreMenuLayout(savedTiles)).toEqual(DEFAULT_MENU_LAYOUT);
  });
});
