import type { AxiosInstance } from 'axios';

import { buildAuthorizationHeader } from './createHttpClient';
import type { Account, DeviceKey, TokenRequest, Tokens } from './types';

export type AuthApi = ReturnType<typeof createAuthApi>;

/** The routes that establish, renew and end a session. */
export function createAuthApi(httpClient: AxiosInstance) {
  async function fetchWithToken<Body>(url: string, accessToken: string): Promise<Body> {
    return (await httpClient.get<Body>(url, { headers: buildAuthorizationHeader(accessToken) }))
      .data;
  }

  return {
    buildAuthorizeUrl(request: { redirectUri: string; state: string; codeChallenge: string }) {
      return httpClient.getUri({
        url: '/auth/authorize',
        params: {
          redirect_uri: request.redirectUri,
          state: request.state,
          code_challenge: request.codeChallenge,
          code_challenge_method: 'S256',
        },
      });
    },

    async exchangeCode(request: TokenRequest): Promise<Tokens> {
      return (await httpClient.post<Tokens>('/auth/token', request)).data;
    },

    async refreshTokens(refreshToken: string): Promise<Tokens> {
      return (await httpClient.post<Tokens>('/auth/token/refresh', { refreshToken })).data;
    },

    async revokeTokens(refreshToken: string): Promise<void> {
      await httpClient.post('/auth/token/revoke', { refreshToken });
    },

    fetchAccount: (accessToken: string) => fetchWithToken<Account>('/account', accessToken),

    fetchDeviceKey: (accessToken: string) =>
      fetchWithToken<DeviceKey>('/account/device-key', accessToken),
  };
}
