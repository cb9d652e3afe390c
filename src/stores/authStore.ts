import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/api/types';

import type { PersistedFields } from './persistence/createPersistence';

export interface Member {
  account: Account;
  deviceKey: Uint8Array;
  /** The server refused the refresh token: downloads still play, and requests need a sign-in. */
  isSessionExpired: boolean;
}

export interface AuthState {
  /** Undefined for a guest. */
  member: Member | undefined;
  /** Outlives a sign-out, so that the library can list that member's downloads as locked. */
  lastMemberId: string | undefined;
  signInStatus: 'idle' | 'pending' | 'failed';
}

export function createAuthStore() {
  return createStore<AuthState>(() => ({
    member: undefined,
    lastMemberId: undefined,
    signInStatus: 'idle',
  }));
}

export function selectMemberId(state: AuthState): string | undefined {
  return state.member?.account.memberId;
}

/** True when member routes can be called. */
export function selectHasActiveSession(state: AuthState): boolean {
  return state.member !== undefined && !state.member.isSessionExpired;
}

export const persistedLastMember: PersistedFields<AuthState, { lastMemberId?: string }> = {
  key: 'lastMember',
  version: 1,
  schema: z.object({ lastMemberId: z.string().optional() }),
  selectFields: ({ lastMemberId }) => ({ lastMemberId }),
};
