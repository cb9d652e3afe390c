import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getButton, tapButton } from './steps/controls';
import { followArtists } from './steps/followArtists';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

const NEWS_ITEM_NAME = /^(New release|News),/;

test("acceptance 12: a followed artist's new release is at the top, with its date", async ({
  app,
  page,
  member,
  adminClient,
}) => {
  const { releaseDate } = await adminClient.getProduct('room-504');
  const expectedDate = format(parseISO(releaseDate), 'd MMM yyyy');
  await app.open();
  await app.signIn(member);
  await openHomeTile(page, 'Artist News');
  await expect(page.getByText('Follow artists to see their releases')).toBeVisible();

  await tapButton(page, 'Browse artists');
  await page.getByRole('searchbox').fill('nagi');
  await expect(getButton(page, /^Follow /)).toHaveCount(1);
  await tapButton(page, 'Follow Nagi Shirosawa');
  await tapButton(page, 'Back');

  const firstItem = getButton(page, NEWS_ITEM_NAME).first();
  await expect(firstItem).toContainText('Room 504');
  await expect(firstItem).toContainText(`New release · ${expectedDate}`);
});

test('a release links to its page on the store website', async ({ app, page, member }) => {
  await app.open();
  await app.signIn(member);
  await followArtists(page, ['nagi-shirosawa']);
  await openHomeTile(page, 'Artist News');

  const storePage = await app.tapToOpenBrowser(getButton(page, 'View in store'));

  await expect(storePage.getByRole('heading', { name: 'Room 504', level: 1 })).toBeVisible();
});
