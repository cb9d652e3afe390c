import { buildRedirectUrl, createFakeAuthBrowser } from '@test/fakes/createFakeAuthBrowser';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';

/** Returns the redirect that the closed browser would have delivered. */
async function closeBrowserDuringSignIn({ platform, signInService }) {
  platform.authBrowser.openSession.mockResolvedValueOnce(undefined);
  await signInService.signIn();
  return buildRedirectUrl(platform.authBrowser.openSession.mock.lastCall[0]);
}

test('signs the member in after the browser redirects', async () => {
  const { signInService, authStore } = await launchTestApp();

  await signInService.signIn();

  expect(authStore.getState()).toMatchObject({
    signInStatus: 'idle',
    member: { account: { memberId: 'member-1' }, isSessionExpired: false },
  });
});

test('reports no failure when the member closes the browser', async () => {
  const app = await launchTestApp();

  await closeBrowserDuringSignIn(app);

  expect(app.authStore.getState()).toMatchObject({ signInStatus: 'idle', member: undefined });
});

test.each(['refusing', 'offline'])('reports a failure when the server is %s', async (mode) => {
  const { signInService, authStore, server } = await launchTestApp();
  server.setResponseMode(mode);

  await signInService.signIn();

  expect(authStore.getState()).toMatchObject({ signInStatus: 'failed', member: undefined });
});

test('sends no code whose redirect has another state', async () => {
  const { signInService, platform, server, authStore } = await launchTestApp();
  platform.authBrowser.openSession.mockResolvedValue('otodana://auth/callback?code=x&state=other');

  await signInService.signIn();

  expect(server.requestLog).toEqual([]);
  expect(authStore.getState().signInStatus).toBe('failed');
});

test('accepts a redirect that arrives after the browser closed', async () => {
  const app = await launchTestApp();
  const redirectUrl = await closeBrowserDuringSignIn(app);

  app.platform.authBrowser.emitRedirect(redirectUrl);
  await flushPromises();

  expect(app.authStore.getState().member).toBeDefined();
});

test('accepts a redirect that launches the app after its process was killed', async () => {
  const app = await launchTestApp();
  const authBrowser = createFakeAuthBrowser();
  authBrowser.getLaunchRedirectUrl.mockResolvedValue(await closeBrowserDuringSignIn(app));

  const { authStore } = await app.relaunch({ authBrowser });

  expect(authStore.getState().member).toBeDefined();
});

test('redeems the code once when the redirect is delivered twice', async () => {
  const { signInService, platform, server } = await launchTestApp();
  platform.authBrowser.openSession.mockImplementation(async (url) => {
    platform.authBrowser.emitRedirect(buildRedirectUrl(url));
    return buildRedirectUrl(url);
  });

  await signInService.signIn();
  await flushPromises();

  expect(server.requestLog.filter((request) => request === 'POST /auth/token')).toHaveLength(1);
});

test('opens one browser session for a double tap', async () => {
  const { signInService, platform } = await launchTestApp();

  await Promise.all([signInService.signIn(), signInService.signIn()]);

  expect(platform.authBrowser.openSession).toHaveBeenCalledTimes(1);
});
