import type { Page } from '@playwright/test';

import { getButton, tapButton } from '../steps/controls';
import { openHomeTile } from '../steps/openHomeTile';
import { createPlaylist, openPlaylist } from '../steps/playlists';
import { waitForPurchases } from '../steps/preloadDownloads';
import { startReorderDrag } from '../steps/startReorderDrag';
import { expect, test } from '../support/fixtures';

const DRIVE_TITLES = [
  'Another Mile of Sky',
  'Breakwater',
  'Cherry FM',
  'Low Orbit',
  'Fern Light',
  'Motel Postcards',
  'Under the Vine',
  'Winter Seedlings',
];
const LONG_NAME = '八月の電線を見上げながら終電のあとに聴きたい曲 🚃 for the long walk home';

function recordOnePlayPerSong(page: Page) {
  return page.evaluate(() => {
    const { libraryStore, playHistoryStore } = preview.services;
    const { recordPlay } = playHistoryStore.getState();
    libraryStore.getState().songs.forEach((song, index) => recordPlay(song.id, index));
  });
}

test('playlists of a member', async ({ app, page, touch, device, createMember, captureScreen }) => {
  test.slow();
  await app.open({ musicPermission: 'granted', connection: 'cellular' });
  await app.signIn(await createMember());
  await waitForPurchases(page);
  await createPlaylist(page, LONG_NAME, ['Fern Light']);
  await createPlaylist(page, 'Slow Sunday', DRIVE_TITLES.slice(2).reverse());
  await createPlaylist(page, 'Drive', DRIVE_TITLES);
  await openHomeTile(page, 'Playlists');

  await openPlaylist(page, 'Drive');
  await captureScreen('playlist-missing-tracks');
  await tapButton(page, 'Download missing tracks');
  await captureScreen('playlist-waiting');
  await app.setSwitches({ connection: 'wifi' });
  await expect(page.getByRole('button', { name: 'View' })).toBeHidden({ timeout: 60_000 });
  await tapButton(page, /^Breakwater/);
  await page.evaluate(() => preview.services.playbackController.pause());
  await captureScreen('playlist');

  await tapButton(page, 'More options for Breakwater');
  await captureScreen('playlist-track-menu');
  await tapButton(page, 'Add to playlist');
  await captureScreen('playlist-add-to');
  await tapButton(page, /^Playlist: Drive/);
  await captureScreen('playlist-duplicate');
  await tapButton(page, 'Add anyway');

  await tapButton(page, 'Edit');
  await captureScreen('playlist-edit');
  const dragHandle = getButton(page, 'Reorder Another Mile of Sky');
  await dragHandle.scrollIntoViewIfNeeded();
  await startReorderDrag({ touch, device }, dragHandle);
  await touch.moveTo({ deltaY: 84 });
  await captureScreen('playlist-edit-dragging');
  await touch.release();
  await tapButton(page, 'Remove Cherry FM');
  await captureScreen('playlist-edit-removed');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Cancel');
  await captureScreen('playlist-edit-discard');
  await tapButton(page, 'Discard');

  await tapButton(page, 'Back');
  await recordOnePlayPerSong(page);
  await captureScreen('playlists');
  await tapButton(page, /^Most Played/);
  await captureScreen('playlist-auto');
  await tapButton(page, 'Back');
  await openPlaylist(page, LONG_NAME);
  await tapButton(page, 'Playlist options');
  await tapButton(page, 'Delete playlist');
  await captureScreen('playlist-delete');

  await page.evaluate(() => preview.services.sessionService.signOut());
  await app.setSwitches({ musicPermission: 'denied' });
  await app.restart();
  await openHomeTile(page, 'Playlists');
  await openPlaylist(page, 'Drive');
  await captureScreen('playlist-unavailable');
});

test('the first playlist of a guest', async ({ app, page, captureScreen }) => {
  await app.open();
  await openHomeTile(page, 'Playlists');
  await captureScreen('playlists-empty');
  await tapButton(page, /^Recently Played/);
  await captureScreen('playlist-auto-empty');
  await tapButton(page, 'Back');

  await tapButton(page, 'New playlist');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await expect(nameField).toBeFocused();
  await nameField.fill(LONG_NAME.repeat(2));
  await captureScreen('playlist-create-error');
  await nameField.fill('Drive');
  await captureScreen('playlist-create');
  await tapButton(page, 'Create');
  await captureScreen('playlist-picker-no-music');
  await tapButton(page, 'Allow music access');
  await tapButton(page, 'Allow');

  await page.getByRole('checkbox', { name: 'Another Mile of Sky' }).tap();
  await page.getByRole('checkbox', { name: 'Evening Watering' }).tap();
  await captureScreen('playlist-picker');
  await page.getByRole('searchbox').fill('polka');
  await captureScreen('playlist-picker-no-results');
  await tapButton(page, 'Close');
  await captureScreen('playlist-empty');

  await tapButton(page, 'Back');
  await page.evaluate(() => preview.services.playlistStore.setState({ isLoaded: false }));
  await captureScreen('playlists-loading');
  await page.evaluate(() => preview.services.playlistStore.setState({ hasLoadFailed: true }));
  await captureScreen('playlists-error');
});
