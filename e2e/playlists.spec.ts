import type { Page } from '@playwright/test';

import { openHomeTile } from './steps/openHomeTile';
import { createPlaylist, openPlaylist } from './steps/playlists';
import { expect, test } from './support/fixtures';

const TITLES = ['Fern Light', 'Another Mile of Sky', 'Evening Watering'];

async function openDrive(page: Page) {
  await openHomeTile(page, 'Playlists');
  await openPlaylist(page, 'Drive');
}

function getTrackRows(page: Page) {
  return page.getByRole('button', { name: /This phone$/ });
}

test('acceptance 9: a playlist of 3 tracks with one removed shows 2 after a restart', async ({
  app,
  page,
}) => {
  await app.open({ musicPermission: 'granted' });
  await openHomeTile(page, 'Playlists');
  await page.getByRole('button', { name: 'New playlist' }).tap();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Drive');
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  for (const title of TITLES) await page.getByRole('checkbox', { name: title }).tap();
  await page.getByRole('button', { name: 'Add 3 tracks' }).tap();
  await expect(getTrackRows(page)).toContainText(TITLES);

  await page.getByRole('button', { name: 'More options for Another Mile of Sky' }).tap();
  await page.getByRole('button', { name: 'Remove from playlist' }).tap();
  await app.restart();
  await openDrive(page);

  await expect(getTrackRows(page)).toHaveText([/Fern Light/, /Evening Watering/]);
});

test('the order of a drag by the handle persists after a restart', async ({ app, page, touch }) => {
  await app.open({ musicPermission: 'granted' });
  await createPlaylist(page, 'Drive', TITLES);
  await openDrive(page);
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  const handles = page.getByRole('button', { name: /^Reorder/ });

  await touch.drag(handles.first(), handles.last(), { holdMs: 100 });
  await expect(handles.last()).toHaveAccessibleName('Reorder Fern Light');
  await page.getByRole('button', { name: 'Done' }).tap();
  await app.restart();
  await openDrive(page);

  await expect(getTrackRows(page)).toHaveText([
    /Another Mile of Sky/,
    /Evening Watering/,
    /Fern Light/,
  ]);
});
