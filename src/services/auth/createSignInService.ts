import { base64urlnopad } from '@scure/base';

import type { AuthApi } from '@/api/createAuthApi';
import { deriveCodeChallenge } from '@/core/auth/pkce';
import type { ServiceContext } from '@/services/serviceContext';

import { createKeystore } from './createKeystore';
import type { SessionService } from './createSessionService';
import { resolveDeviceId } from './resolveDeviceId';

const RANDOM_TOKEN_BYTES = 32;

/** The authorization-code flow with PKCE, in the system browser. */
export function createSignInService(
  { platform, authStore }: ServiceContext,
  authApi: AuthApi,
  sessionService: SessionService,
) {
  const { authBrowser } = platform;
  // Android may kill the app while the browser is open, so the attempt is kept in the keystore.
  const { pendingSignIn } = createKeystore(platform.secureStore);
  let redeemedState: string | undefined;

  async function generateRandomToken(): Promise<string> {
    return base64urlnopad.encode(await platform.getRandomBytes(RANDOM_TOKEN_BYTES));
  }

  async function redeemCode(code: string, codeVerifier: string): Promise<void> {
    const deviceId = await resolveDeviceId(platform);
    const tokens = await authApi.exchangeCode({ code, codeVerifier, deviceId });
    const [account, { deviceKey }] = await Promise.all([
      authApi.fetchAccount(tokens.accessToken),
      authApi.fetchDeviceKey(tokens.accessToken),
    ]);
    await sessionService.startSession({ account, deviceKey, tokens });
  }

  /** Any app can open the redirect URI, and Android delivers a real redirect twice. */
  async function handleRedirect(redirectUrl: string): Promise<void> {
    const { searchParams } = new URL(redirectUrl);
    const attempt = await pendingSignIn.read();
    if (attempt?.state !== searchParams.get('state') || attempt.state === redeemedState) return;
    redeemedState = attempt.state;

    authStore.setState({ signInStatus: 'pending' });
    await pendingSignIn.remove();
    const code = searchParams.get('code');
    if (!code) throw new Error('redirectUrl has no "code" parameter');
    await redeemCode(code, attempt.codeVerifier);
    authStore.setState({ signInStatus: 'idle' });
  }

  async function runBrowserSession(): Promise<void> {
    const state = await generateRandomToken();
    const codeVerifier = await generateRandomToken();
    await pendingSignIn.write({ state, codeVerifier });

    const redirectUrl = await authBrowser.openSession(
      authApi.buildAuthorizeUrl({
        redirectUri: authBrowser.redirectUri,
        state,
        codeChallenge: deriveCodeChallenge(codeVerifier),
      }),
    );
    if (redirectUrl) await handleRedirect(redirectUrl);
    if (redeemedState !== state) {
      authStore.setState({ signInStatus: redirectUrl ? 'failed' : 'idle' });
    }
  }

  function reportFailure(): void {
    authStore.setState({ signInStatus: 'failed' });
  }

  function handleDeepLink(redirectUrl: string | undefined): void {
    if (redirectUrl) handleRedirect(redirectUrl).catch(reportFailure);
  }

  return {
    start(): void {
      authBrowser.subscribe(handleDeepLink);
      void authBrowser.getLaunchRedirectUrl().then(handleDeepLink);
    },

    /** Reports its outcome in the auth store. Closing the browser is not a failure. */
    async signIn(): Promise<void> {
      if (authStore.getState().signInStatus === 'pending') return;
      authStore.setState({ signInStatus: 'pending' });
      await runBrowserSession().catch(reportFailure);
    },
  };
}
