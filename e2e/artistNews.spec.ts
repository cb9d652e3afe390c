import { DEMO_NEWS } from '../dev/catalog/demoNews';
import { followArtists } from './steps/followArtists';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

const NEWS_ITEM_NAME = /^(New release|News),/;

/** `toUTCString` gives "Fri, 08 Jan 2027 00:00:00 GMT". */
function formatExpectedDate(newsId: string) {
  const date = new Date(DEMO_NEWS.find(({ id }) => id === newsId)?.date ?? NaN);
  const [, day, month, year] = date.toUTCString().split(' ');
  return `${Number(day)} ${month} ${year}`;
}

test("acceptance 12: a followed artist's new release is at the top, with its date", async ({
  app,
  page,
  createMember,
}) => {
  await app.open();
  await app.signIn(await createMember());
  await openHomeTile(page, 'Artist News');
  await expect(page.getByText('Follow artists to see their releases')).toBeVisible();

  await page.getByRole('button', { name: 'Browse artists' }).tap();
  await page.getByRole('searchbox').fill('nagi');
  await expect(page.getByRole('button', { name: /^Follow / })).toHaveCount(1);
  await page.getByRole('button', { name: 'Follow Nagi Shirosawa' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  const firstItem = page.getByRole('button', { name: NEWS_ITEM_NAME }).first();
  await expect(firstItem).toContainText('Room 504');
  await expect(firstItem).toContainText(`New release · ${formatExpectedDate('room-504-release')}`);
});

test('a release links to its page on the store website', async ({ app, page, createMember }) => {
  await app.open();
  await app.signIn(await createMember());
  await followArtists(page, ['nagi-shirosawa']);
  await openHomeTile(page, 'Artist News');

  const storePage = await app.tapToOpenBrowser(page.getByRole('button', { name: 'View in store' }));

  await expect(storePage.getByRole('heading', { name: 'Room 504', level: 1 })).toBeVisible();
});
