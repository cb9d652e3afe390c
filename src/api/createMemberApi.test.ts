import { createSessionService } from '@/services/auth/createSessionService';
import { createAppStores } from '@/stores/createAppStores';
import { buildAccount } from '@test/factories';
import { launchTestApp } from '@test/launchTestApp';

import { createAuthApi } from './createAuthApi';
import { createHttpClient } from './createHttpClient';
import { createMemberApi } from './createMemberApi';

/** The session's access token has not expired, but the server no longer accepts it. */
async function createApiWithRevokedToken() {
  const { platform, server } = await launchTestApp();
  const httpClient = createHttpClient(platform.serverUrl, platform.httpAdapter);
  const context = { platform, ...createAppStores() };
  const sessionService = createSessionService(context, createAuthApi(httpClient));
  await sessionService.startSession({
    account: buildAccount(),
    deviceKey: '',
    tokens: { accessToken: 'revoked', refreshToken: 'valid', tokenExpiresAt: '2099-01-01' },
  });
  return { server, memberApi: createMemberApi(httpClient, sessionService) };
}

test('repeats a request with a refreshed token after a 401', async () => {
  const { memberApi } = await createApiWithRevokedToken();

  expect(await memberApi.fetchAccount()).toEqual(buildAccount());
});

test('refreshes once for five simultaneous 401 responses', async () => {
  const { memberApi, server } = await createApiWithRevokedToken();

  await Promise.all(Array.from({ length: 5 }, memberApi.fetchAccount));

  expect(server.requestLog.filter((request) => request.endsWith('/refresh'))).toHaveLength(1);
});

test('fails as unreachable after 20 seconds without a response', async () => {
  const { memberApi, server } = await createApiWithRevokedToken();
  server.setResponseMode('unresponsive');

  const error = memberApi.fetchAccount().catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await error).toMatchObject({ failure: { kind: 'unreachable' } });
});

test('still waits for a response just before 20 seconds', async () => {
  const { memberApi, server } = await createApiWithRevokedToken();
  server.setResponseMode('unresponsive');
  const onError = jest.fn();

  memberApi.fetchAccount().catch(onError);
  await jest.advanceTimersByTimeAsync(19_999);

  expect(onError).not.toHaveBeenCalled();
});

test('returns no lines for a track without lyrics', async () => {
  const { memberApi } = await createApiWithRevokedToken();

  expect(await memberApi.fetchLyrics('track-1')).toEqual([]);
});
