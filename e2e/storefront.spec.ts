import { randomUUID } from 'node:crypto';

import { DEMO_DEVICE_TRACKS } from '../dev/catalog/deviceTracks';
import { ROOM_504 } from '../dev/catalog/music/compositions/room504';
import { seedProduct } from '../dev/catalog/seedProduct';
import type { TestMember } from '../dev/catalog/testMembers';
import { AUDIO_DIRECTORY } from '../dev/scripts/paths';
import { tapTab } from './steps/controls';
import { test as baseTest, expect } from './support/fixtures';

interface StorefrontFixtures {
  openStorePage(pagePath: string): Promise<unknown>;
  /** A member without purchases, chosen on the account page. */
  shopper: TestMember;
}

const test = baseTest.extend<StorefrontFixtures>({
  openStorePage: ({ page, endpoints }, use) =>
    use((pagePath) => page.goto(endpoints.storeUrl + pagePath)),

  async shopper({ createMember, openStorePage }, use) {
    const member = await createMember({ purchases: [], registeredDeviceIds: ['old-phone'] });
    await openStorePage(`/account?memberId=${member.memberId}`);
    await use(member);
  },
});

test.describe('browsing', () => {
  test('filters theme songs by category', async ({ page, openStorePage }) => {
    await openStorePage('/');

    await page.getByRole('link', { name: 'Anime' }).tap();

    await expect(page.getByRole('heading', { level: 3 })).toHaveText([
      'Small Machines',
      'Low Orbit',
    ]);
  });

  test('finds an album by the title of a track', async ({ page, openStorePage }) => {
    await openStorePage('/');

    await page.getByRole('searchbox').fill('LAST FERRY');
    await page.getByRole('button', { name: 'Search' }).tap();

    await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Harbour Lights']);
  });

  test('shows markup in a query as text', async ({ page, openStorePage }) => {
    await openStorePage(`/?${new URLSearchParams({ query: '"><b>x</b>' })}`);

    await expect(page.getByText('No results for “"><b>x</b>”')).toBeVisible();
  });

  test('answers a malformed product id with the 404 page', async ({ request, endpoints }) => {
    const response = await request.get(`${endpoints.storeUrl}/products/no such product`);

    expect(response.status()).toBe(404);
    expect(await response.text()).toContain('We couldn’t find that page');
  });

  test('has no dead link', async ({ request, endpoints }) => {
    // A Set iterates over the paths that are added during the loop too.
    const pagePaths = new Set(['/']);
    for (const pagePath of pagePaths) {
      const response = await request.get(endpoints.storeUrl + pagePath);
      await expect(response).toBeOK();
      for (const [, linkPath] of (await response.text()).matchAll(/href="(\/[^"#]*)/g)) {
        pagePaths.add(linkPath);
      }
    }

    expect([...pagePaths]).toEqual(
      expect.arrayContaining([
        '/artists/kohaku-line',
        '/account/new',
        '/account/password-reset',
        '/help/carry-over',
      ]),
    );
  });

  test('serves the audio and cover of every device track', async ({ request, endpoints }) => {
    const mediaPaths = DEMO_DEVICE_TRACKS.flatMap((track) => [track.audioPath, track.coverPath]);

    const responses = await Promise.all(
      mediaPaths.filter(Boolean).map((mediaPath) => request.head(endpoints.storeUrl + mediaPath)),
    );

    expect(new Set(responses.map((response) => response.status()))).toEqual(new Set([200]));
  });
});

test.describe('a product page', () => {
  test('records a purchase and awards points', async ({
    page,
    openStorePage,
    shopper,
    adminClient,
  }) => {
    await openStorePage('/products/still-water');

    await page.getByRole('button', { name: 'Buy for ¥550' }).tap();

    await expect(page.getByRole('link', { name: '355 points' })).toBeVisible();
    expect(await adminClient.getMember(shopper.memberId)).toMatchObject({
      purchases: [{ productId: 'still-water' }],
    });
  });

  test('spends points', async ({ page, openStorePage, shopper }) => {
    await openStorePage('/products/still-water');

    await page.getByRole('switch', { name: 'Use 300 points' }).check();
    await page.getByRole('button', { name: 'Buy' }).tap();

    await expect(page.getByText(`Purchased by ${shopper.displayName}`)).toBeVisible();
    await expect(page.getByRole('link', { name: '25 points', exact: true })).toBeVisible();
  });

  test('changes an eligibility flag and nothing else', async ({
    page,
    openStorePage,
    adminClient,
  }) => {
    const id = randomUUID();
    await seedProduct(
      { adminClient, audioDirectory: AUDIO_DIRECTORY },
      {
        id,
        type: 'single',
        title: 'Test Pressing',
        artistId: 'orrery-club',
        releaseDate: '2001-01-01',
        tracks: [{ title: 'Test Pressing', composition: ROOM_504 }],
      },
    );
    const productBefore = await adminClient.getProduct(id);
    await openStorePage(`/products/${id}`);

    await page.getByRole('switch', { name: 'Multi-device download' }).uncheck();
    await page.getByRole('button', { name: 'Save eligibility' }).tap();

    await expect(page.getByText('Eligibility saved')).toBeVisible();
    expect(await adminClient.getProduct(id)).toEqual({
      ...productBefore,
      multiDeviceEligible: false,
    });
  });
});

test.describe('account pages', () => {
  test('free a carry-over slot', async ({ page, shopper, adminClient }) => {
    await page.getByRole('button', { name: 'Free slot' }).tap();

    await expect(page.getByText('Carry-over phones · 0/2')).toBeVisible();
    expect(await adminClient.getMember(shopper.memberId)).toMatchObject({ registrations: [] });
  });

  test('change the name', async ({ page, shopper, adminClient }) => {
    await page.getByLabel('Name').fill('Haruka Aoki');
    await page.getByRole('button', { name: 'Save details' }).tap();

    await expect(page.getByText('Details saved')).toBeVisible();
    expect(await adminClient.getMember(shopper.memberId)).toMatchObject({
      displayName: 'Haruka Aoki',
    });
  });

  test('create an account that can sign in to the app', async ({ page, openStorePage, app }) => {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'first-password' };
    await openStorePage('/account/new');

    await submitNewAccount(page, credentials);

    await expect(page.getByRole('region', { name: 'Member' })).toContainText('Sora Endo');
    await app.open();
    await app.signIn(credentials);
    await expectSignedInAs(page, 'Sora Endo');
  });

  test('refuse an email that is in use', async ({
    page,
    openStorePage,
    shopper,
    consoleMonitor,
  }) => {
    consoleMonitor.allowHttpError(422);
    await openStorePage('/account/new');

    await submitNewAccount(page, shopper);

    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/already uses this email/);
    await expect(page.getByLabel('Name')).toHaveValue('Sora Endo');
  });

  test('set a password that the app accepts', async ({ page, shopper, app }) => {
    await page.getByRole('link', { name: 'Change password' }).tap();

    await page.getByLabel('New password').fill('second-password');
    await page.getByRole('button', { name: 'Change password' }).tap();

    await expect(page.getByText('Password changed')).toBeVisible();
    await app.open();
    await app.signIn({ email: shopper.email, password: 'second-password' });
    await expectSignedInAs(page, shopper.displayName);
  });
});

async function expectSignedInAs(page, displayName) {
  await tapTab(page, 'Settings');
  await expect(page.getByText(displayName).filter({ visible: true })).toBeVisible();
}

async function submitNewAccount(page, { email, password }) {
  await page.getByLabel('Name').fill('Sora Endo');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Create account' }).tap();
}
