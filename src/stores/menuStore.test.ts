import { getVisibleKeys } from '@/core/menu/menuLayout';
import { serializeVersioned } from '@/core/storage/versionedJson';
import { launchTestApp } from '@test/launchTestApp';

import { persistedMenu } from './menuStore';

async function relaunchAndListTiles(app) {
  const { menuStore } = await app.relaunch();
  return getVisibleKeys(menuStore.getState().tiles);
}

test('keeps the layout after a relaunch', async () => {
  const app = await launchTestApp();

  app.menuStore.getState().setTileVisible('artistNews', false);
  app.menuStore.getState().moveTile('playlists', 0);

  expect(await relaunchAndListTiles(app)).toEqual([
    'playlists',
    'purchases',
    'library',
    'carryOver',
    'settings',
  ]);
});

test('opens a saved menu with unknown and missing tile keys', async () => {
  const app = await launchTestApp();
  const tiles = [
    { key: 'radio', visible: true },
    { key: 'settings', visible: true },
    { key: 'library', visible: false },
  ];

  app.phone.keyValueStorage.values.set('menu', serializeVersioned(persistedMenu, { tiles }));

  expect(await relaunchAndListTiles(app)).toEqual([
    'settings',
    'purchases',
    'playlists',
    'artistNews',
    'carryOver',
  ]);
});
