import { getButton } from './steps/controls';
import { getProductRow } from './steps/downloadProduct';
import { openHomeTile } from './steps/openHomeTile';
import { expect, test } from './support/fixtures';

test('acceptance 1: a guest who opens Purchases sees the sign-in prompt, and signs in from it', async ({
  app,
  page,
  member,
}) => {
  await app.open();

  await openHomeTile(page, 'Purchases');

  await expect(page.getByRole('heading', { name: 'Sign in to see your purchases' })).toBeVisible();

  const signInPage = await app.tapToOpenBrowser(getButton(page, 'Sign in'));
  await app.submitSignInForm(signInPage, member);

  await expect(getProductRow(page, 'Room 504')).toBeVisible();
});

test('acceptance 2: a member without purchases is offered the store website', async ({
  app,
  page,
  createMember,
  endpoints,
}) => {
  await app.open();
  await app.signIn(await createMember({ purchases: [] }));

  await openHomeTile(page, 'Purchases');

  await expect(page.getByText('No purchases yet — buy on the store website')).toBeVisible();
  const storePage = await app.tapToOpenBrowser(getButton(page, 'Open store website'));
  await expect(storePage).toHaveURL(`${endpoints.storeUrl}/`);
});

test('acceptance 3: a single bought on the web appears with a Hi-Res badge after a pull to refresh', async ({
  app,
  page,
  browser,
  touch,
  member,
  endpoints,
}) => {
  await app.open();
  await app.signIn(member);
  await openHomeTile(page, 'Purchases');
  await expect(getProductRow(page, 'Room 504')).toBeVisible();
  // A separate browser, as on a PC: the app stays in the foreground and does not refresh by itself.
  const storePage = await browser.newPage({ baseURL: endpoints.storeUrl });
  await storePage.goto(`/account?memberId=${member.memberId}`);
  await storePage.goto('/products/still-water');
  await storePage.getByRole('button', { name: 'Buy' }).click();
  await expect(storePage.getByText('Purchased by')).toBeVisible();
  await storePage.close();
  await expect(getProductRow(page, 'Still Water')).toBeHidden();

  await touch.pullToRefresh(getProductRow(page, 'Room 504'));

  await expect(getProductRow(page, 'Still Water').getByText('Hi-Res')).toBeInViewport();
});
