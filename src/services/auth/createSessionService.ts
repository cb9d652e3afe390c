import { base64 } from '@scure/base';
import { HttpStatusCode } from 'axios';

import { ApiError, hasHttpStatus } from '@/api/apiError';
import type { AuthApi } from '@/api/createAuthApi';
import type { Account, Tokens } from '@/api/types';
import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { ServiceContext } from '@/services/serviceContext';

import { createKeystore, type Session } from './createKeystore';

const INSTALL_MARKER_PATH = 'installed';

export type SessionService = ReturnType<typeof createSessionService>;

/** Holds the member's tokens and device key, and mirrors them to the keystore and the auth store. */
export function createSessionService(
  { platform, authStore }: Pick<ServiceContext, 'platform' | 'authStore'>,
  authApi: AuthApi,
) {
  const keystore = createKeystore(platform.secureStore);
  let session: Session | undefined;
  let memberController = new AbortController();
  let pendingRefresh: Promise<void> | undefined;

  const saveSession = coalesceCalls(() =>
    session ? keystore.session.write(session) : keystore.session.remove(),
  );

  function applySession(nextSession: Session | undefined): void {
    if (nextSession?.account.memberId !== session?.account.memberId) {
      memberController.abort();
      memberController = new AbortController();
    }
    session = nextSession;
    if (!session) return authStore.setState({ member: undefined });

    const { account, deviceKey, tokens } = session;
    authStore.setState({
      member: { account, deviceKey: base64.decode(deviceKey), isSessionExpired: !tokens },
      lastMemberId: account.memberId,
    });
  }

  function replaceSession(nextSession: Session | undefined): Promise<void> {
    applySession(nextSession);
    return saveSession();
  }

  function requireTokens(): Tokens {
    if (session?.tokens) return session.tokens;
    throw new ApiError('The session has no tokens', { kind: 'signInRequired' });
  }

  async function refreshTokens(previousTokens: Tokens): Promise<void> {
    const tokens = await authApi
      .refreshTokens(previousTokens.refreshToken)
      .catch((error: unknown) => {
        if (!hasHttpStatus(error, HttpStatusCode.Unauthorized)) throw error;
        return undefined;
      });
    if (session?.tokens === previousTokens) await replaceSession({ ...session, tokens });
  }

  return {
    async restoreSession(): Promise<void> {
      // The iOS keychain outlives an uninstall; the marker file does not.
      const markerSize = await platform.documentStorage.getFileSize(INSTALL_MARKER_PATH);
      if (markerSize === undefined) await keystore.session.remove();
      else applySession(await keystore.session.read());
    },

    async startSession(newSession: Session): Promise<void> {
      await platform.documentStorage.writeFile(INSTALL_MARKER_PATH, '');
      await replaceSession(newSession);
    },

    async updateAccount(account: Account): Promise<void> {
      if (session) await replaceSession({ ...session, account });
    },

    async signOut(): Promise<void> {
      const tokens = session?.tokens;
      // Signing out works offline too; the server then expires the unused tokens.
      if (tokens) authApi.revokeTokens(tokens.refreshToken).catch(() => {});
      await replaceSession(undefined);
    },

    async getAccessToken(rejectedToken?: string): Promise<string> {
      const tokens = requireTokens();
      const hasExpired = Date.parse(tokens.tokenExpiresAt) <= Date.now();
      if (!hasExpired && tokens.accessToken !== rejectedToken) return tokens.accessToken;

      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
      return requireTokens().accessToken;
    },

    getMemberSignal: () => memberController.signal,
  };
}
