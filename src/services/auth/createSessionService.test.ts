import { REQUEST_TIMEOUT_MS } from '@/api/createHttpClient';
import { returnToApp, signIn } from '@test/appActions';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { deliverSlowResponses, startSlowRequest } from '@test/slowRequests';

const ONE_HOUR_MS = 3_600_000;

function expireAccessToken() {
  jest.setSystemTime(Date.now() + ONE_HOUR_MS);
}

test('restores the session at a launch without a connection', async () => {
  const app = await launchTestApp({ isSignedIn: true, connectionType: 'offline' });

  const { authStore } = await app.relaunch();

  expect(authStore.getState().member).toEqual(app.authStore.getState().member);
});

test('keeps tokens and the device key out of AsyncStorage', async () => {
  const { phone } = await launchTestApp({ isSignedIn: true });

  expect([...phone.keyValueStorage.values.values()].join()).not.toMatch(/token|deviceKey/i);
});

test('discards a session that the keychain kept through an uninstall', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  app.phone.disk.documents.clear();
  app.phone.keyValueStorage.values.clear();

  const { authStore, phone } = await app.relaunch();

  expect(authStore.getState().member).toBeUndefined();
  expect(phone.secureStore.values.has('session')).toBe(false);
});

test('refreshes an expired access token before the request', async () => {
  const { purchasesService, server } = await launchTestApp({ isSignedIn: true });
  expireAccessToken();

  await purchasesService.refresh();

  expect(server.requestLog.slice(-2)).toEqual(['POST /auth/token/refresh', 'GET /purchases']);
});

test.each(['offline', 'unresponsive'])(
  'keeps the member signed in when the server is %s',
  async (mode) => {
    const { purchasesService, authStore, server } = await launchTestApp({ isSignedIn: true });
    expireAccessToken();
    server.setResponseMode(mode);

    await Promise.all([
      purchasesService.refresh(),
      jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
    ]);

    expect(authStore.getState().member?.isSessionExpired).toBe(false);
  },
);

test('keeps the device key when the server refuses the refresh token', async () => {
  const { purchasesService, authStore, server } = await launchTestApp({ isSignedIn: true });
  const { deviceKey } = authStore.getState().member;
  server.setResponseMode('refusing');

  await purchasesService.refresh();

  expect(authStore.getState().member).toMatchObject({ deviceKey, isSessionExpired: true });
});

test('removes everything but the device id from the keystore at sign-out', async () => {
  const { sessionService, phone } = await launchTestApp({ isSignedIn: true });

  await sessionService.signOut();

  expect([...phone.secureStore.values.keys()]).toEqual(['deviceId']);
});

test('revokes the tokens at sign-out', async () => {
  const { sessionService, server } = await launchTestApp({ isSignedIn: true });

  await sessionService.signOut();
  await flushPromises();

  expect(server.requestLog).toContain('POST /auth/token/revoke');
});

test('signs out without a connection', async () => {
  const app = await launchTestApp({ isSignedIn: true, connectionType: 'offline' });

  await app.sessionService.signOut();

  expect((await app.relaunch()).authStore.getState().member).toBeUndefined();
});

test('ignores refreshed tokens that arrive after sign-out', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  expireAccessToken();
  app.server.setResponseMode('slow');
  void app.purchasesService.refresh();
  await flushPromises();

  await app.sessionService.signOut();
  await jest.runOnlyPendingTimersAsync();

  expect(app.authStore.getState().member).toBeUndefined();
  expect(app.phone.secureStore.values.has('session')).toBe(false);
});

test('notifies no subscriber of a token refresh', async () => {
  const { authStore, purchasesService } = await launchTestApp({ isSignedIn: true });
  const listener = jest.fn();
  authStore.subscribe(listener);
  expireAccessToken();

  await purchasesService.refresh();

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a rotated refresh token when an older account response arrives', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  app.server.data.account.displayName = 'Mika Tanaka';
  await startSlowRequest(app.server, () => returnToApp(app));
  const { body: tokens } = await app.server.handleRequest({
    method: 'POST',
    url: '/auth/token/refresh',
  });
  jest.spyOn(app.server, 'handleRequest').mockResolvedValueOnce({
    status: 200,
    body: { ...tokens, refreshToken: 'rotated-token', tokenExpiresAt: '2099-01-01' },
  });
  expireAccessToken();

  await app.artistsService.searchArtists('');
  await deliverSlowResponses();

  expect(JSON.parse(app.phone.secureStore.values.get('session')).value).toMatchObject({
    account: { displayName: 'Mika Tanaka' },
    tokens: { refreshToken: 'rotated-token' },
  });
});

test('ignores the refusal of a refresh that a new sign-in has superseded', async () => {
  const app = await launchTestApp({ isSignedIn: true });
  let sendResponse;
  jest
    .spyOn(app.server, 'handleRequest')
    .mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
  expireAccessToken();
  void app.purchasesService.refresh();
  await flushPromises();
  await signIn(app);

  sendResponse({ status: 401 });
  await flushPromises();

  expect(app.authStore.getState().member.isSessionExpired).toBe(false);
});
