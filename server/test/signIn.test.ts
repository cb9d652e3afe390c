import { expect } from 'vitest';
import { putMember } from './support/adminRequests.ts';
import { BROWSER_ORIGIN, REDIRECT_URI, TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { AUTHORIZATION_REQUEST, submitSignInForm } from './support/signIn.ts';
import type { TestServer } from './support/testServer.ts';

function getSignInPage({ guest }: TestServer, overrides = {}) {
  return guest.get('/auth/authorize').query({ ...AUTHORIZATION_REQUEST, ...overrides });
}

test.for(['/account/password-reset', '/account/new'])(
  "links to the store's %s page",
  async (path, { server }) => {
    const page = await getSignInPage(server).expect(200);

    expect(page.text).toContain(`href="${TEST_ENVIRONMENT.STORE_URL}${path}"`);
  },
);

test.for([
  ['sign-in.css', 'text/css'],
  ['icon.svg', 'image/svg+xml'],
  ['figtree.woff2', 'font/woff2'],
  ['figtree-license.txt', 'text/plain'],
])('serves the asset %s as %s', async ([fileName, contentType], { server }) => {
  const response = await server.guest.get(`/assets/${fileName}`).expect(200);

  expect(response.type).toBe(contentType);
});

test('lets the form redirect to each of AUTH_REDIRECT_URIS', async ({ server }) => {
  const page = await getSignInPage(server);

  expect(page.headers['content-security-policy']).toContain(
    `form-action 'self' otodana: ${BROWSER_ORIGIN}`,
  );
});

test.for(['state', 'email'])('escapes markup in %s', async (field, { server }) => {
  const page = await submitSignInForm(server, { password: 'incorrect', [field]: '"><b>' });

  expect(page.text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('refuses the plain PKCE method', async ({ server }) => {
  await getSignInPage(server, { code_challenge_method: 'plain' }).expect(422);
});

test('refuses to show the page for an unlisted redirect_uri', async ({ server }) => {
  await getSignInPage(server, { redirect_uri: `${REDIRECT_URI}/other` }).expect(422);
});

test('refuses to send a code to an unlisted redirect_uri', async ({ server }) => {
  await submitSignInForm(server, { redirect_uri: `${REDIRECT_URI}/other` }).expect(422);
});

test('redirects with a code and the encoded state', async ({ server }) => {
  const response = await submitSignInForm(server, { state: 'a&b' }).expect(303);

  expect(response.headers.location).toMatch(
    /^otodana:\/\/auth\/callback\?code=[\w-]{43}&state=a%26b$/,
  );
});

test('compares the email trimmed and case-insensitively', async ({ server }) => {
  await submitSignInForm(server, { email: ' Member-1@EXAMPLE.test ' }).expect(303);
});

test('shows an error after an incorrect password', async ({ server }) => {
  const page = await submitSignInForm(server, { password: 'incorrect' }).expect(401);

  expect(page.text).toContain('Email or password is incorrect');
});

test('keeps the typed email after an incorrect password', async ({ server }) => {
  const page = await submitSignInForm(server, { password: 'incorrect' });

  expect(page.text).toContain('value="member-1@example.test"');
});

test('answers an unknown email exactly like an incorrect password', async ({ server }) => {
  const knownEmailPage = await submitSignInForm(server, { password: 'incorrect' }).expect(401);
  const unknownEmailPage = await submitSignInForm(server, {
    email: 'member-9@example.test',
  }).expect(401);

  expect(unknownEmailPage.text.replace('member-9', 'member-1')).toBe(knownEmailPage.text);
});

test('refuses a member who has no password', async ({ server }) => {
  await putMember(server, { id: 'member-2', password: undefined });

  await submitSignInForm(server, { email: 'member-2@example.test', password: '' }).expect(401);
});
