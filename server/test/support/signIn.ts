import type { TokenResponse } from '../../src/auth/authSchemas.ts';
import { REDIRECT_URI } from './environment.ts';
import type { TestServer } from './testServer.ts';

export const PASSWORD = 'correct-horse-battery';

// The verifier and challenge of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const AUTHORIZATION_REQUEST = {
  redirect_uri: REDIRECT_URI,
  state: 'state-1',
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  code_challenge_method: 'S256',
};

export function submitSignInForm({ guest }: TestServer, overrides = {}) {
  const form = { ...AUTHORIZATION_REQUEST, email: 'member-1@example.test', password: PASSWORD };
  return guest
    .post('/auth/authorize')
    .type('form')
    .send({ ...form, ...overrides });
}

export async function requestAuthorizationCode(server: TestServer, overrides = {}) {
  const response = await submitSignInForm(server, overrides).expect(303);
  return new URL(response.headers.location).searchParams.get('code');
}

export function exchangeCode({ guest }: TestServer, code: string | null, overrides = {}) {
  return guest
    .post('/auth/token')
    .send({ code, codeVerifier: CODE_VERIFIER, deviceId: 'device-1', ...overrides });
}

export function refreshTokens({ guest }: TestServer, refreshToken: string) {
  return guest.post('/auth/token/refresh').send({ refreshToken });
}

export async function signIn(
  server: TestServer,
  { memberId = 'member-1', deviceId = 'device-1' } = {},
): Promise<TokenResponse> {
  const code = await requestAuthorizationCode(server, { email: `${memberId}@example.test` });
  const response = await exchangeCode(server, code, { deviceId }).expect(200);
  return response.body;
}

export async function createMemberClient(server: TestServer, device = {}) {
  const { accessToken } = await signIn(server, device);
  return server.createClient(accessToken);
}
