import type { Page } from '@playwright/test';

import { getButton, tapButton } from './steps/controls';
import { openHomeTile } from './steps/openHomeTile';
import { createPlaylist, openPlaylist } from './steps/playlists';
import { startReorderDrag } from './steps/startReorderDrag';
import { expect, test } from './support/fixtures';

const TITLES = ['Fern Light', 'Another Mile of Sky', 'Evening Watering'];

async function openDrivePlaylist(page: Page) {
  await openHomeTile(page, 'Playlists');
  await openPlaylist(page, 'Drive');
}

function getTrackRows(page: Page) {
  return getButton(page, /This phone$/);
}

test('acceptance 9: a playlist of 3 tracks with one removed shows 2 after a restart', async ({
  app,
  page,
}) => {
  await app.open({ musicPermission: 'granted' });
  await openHomeTile(page, 'Playlists');
  await tapButton(page, 'New playlist');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Drive');
  await tapButton(page, 'Create');
  for (const title of TITLES) await page.getByRole('checkbox', { name: title }).tap();
  await tapButton(page, 'Add 3 tracks');
  await expect(getTrackRows(page)).toContainText(TITLES);

  await tapButton(page, 'More options for Another Mile of Sky');
  await tapButton(page, 'Remove from playlist');
  await app.restart();
  await openDrivePlaylist(page);

  await expect(getTrackRows(page)).toHaveText([/Fern Light/, /Evening Watering/]);
});

test.describe('in the editor', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ musicPermission: 'granted' });
    await createPlaylist(page, 'Drive', TITLES);
    await openDrivePlaylist(page);
    await tapButton(page, 'Edit');
  });

  test('the order of a drag by the handle persists after a restart', async ({
    app,
    page,
    touch,
    device,
  }) => {
    const handles = getButton(page, /^Reorder/);

    await startReorderDrag({ touch, device }, handles.first());
    await touch.moveTo(handles.last());
    await touch.release();
    await expect(handles.last()).toHaveAccessibleName('Reorder Fern Light');
    await tapButton(page, 'Done');
    await app.restart();
    await openDrivePlaylist(page);

    await expect(getTrackRows(page)).toHaveText([
      /Another Mile of Sky/,
      /Evening Watering/,
      /Fern Light/,
    ]);
  });

  test('a row that is lifted with no finger down is dropped at once', async ({ page, device }) => {
    // On a phone, this is a tap that ends before JavaScript has handled its start.
    await getButton(page, 'Reorder Fern Light').press('Enter');

    // The lift and the drop each have one haptic effect.
    await expect
      .poll(() => device.getEffects())
      .toMatchObject({ hapticEffects: ['medium', 'medium'] });
  });
});
