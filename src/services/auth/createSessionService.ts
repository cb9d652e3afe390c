import { base64 } from '@scure/base';
import { HttpStatusCode } from 'axios';
import isEqual from 'fast-deep-equal';

import { ApiError, hasHttpStatus } from '@/api/apiError';
import type { AuthApi } from '@/api/createAuthApi';
import type { Account, Tokens } from '@/api/types';
import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { ServiceContext } from '@/services/serviceContext';
import { reportReadError, reportWriteError } from '@/services/storageErrors';

import type { Session } from './createKeystore';
import { createSessionStorage } from './createSessionStorage';

export type SessionService = ReturnType<typeof createSessionService>;

function hasSameMemberState(first: Session, second: Session): boolean {
  return (
    isEqual(first.account, second.account) &&
    first.deviceKey === second.deviceKey &&
    Boolean(first.tokens) === Boolean(second.tokens)
  );
}

/** Holds the member's tokens and device key, and mirrors them to the keystore and the auth store. */
export function createSessionService(
  context: Pick<ServiceContext, 'platform' | 'authStore' | 'snackbarStore'>,
  authApi: AuthApi,
) {
  const { authStore } = context;
  const storage = createSessionStorage(context.platform);
  let session: Session | undefined;
  let savedSession: Session | undefined;
  let memberController = new AbortController();
  let pendingRefresh: Promise<void> | undefined;

  /** A write that fails is repeated with the next account refresh. */
  const saveSession = coalesceCalls(async () => {
    const currentSession = session;
    if (currentSession && isEqual(currentSession, savedSession)) return;
    try {
      await (currentSession ? storage.writeSession(currentSession) : storage.removeSession());
      savedSession = currentSession;
    } catch {
      reportWriteError(context);
    }
  });

  function applySession(nextSession: Session | undefined): void {
    const previousSession = session;
    session = nextSession;
    if (session?.account.memberId !== previousSession?.account.memberId) {
      memberController.abort();
      memberController = new AbortController();
    }
    if (!session) return authStore.setState({ member: undefined });
    if (previousSession && hasSameMemberState(previousSession, session)) return;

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
      try {
        savedSession = await storage.readSession();
        applySession(savedSession);
      } catch {
        reportReadError(context);
      }
    },

    startSession: (newSession: Session) => replaceSession(newSession),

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
