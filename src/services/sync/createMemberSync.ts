import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { getApiFailure } from '@/api/apiError';
import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { ServiceContext } from '@/services/serviceContext';
import { selectHasActiveSession, selectMemberId } from '@/stores/authStore';
import { selectIsOffline } from '@/stores/environmentStore';
import { observeStore } from '@/stores/observeStore';
import type { PersistedFields } from '@/stores/persistence/createPersistence';
import type { SyncState } from '@/stores/syncState';

import { subscribeToRefreshTriggers } from './subscribeToRefreshTriggers';

interface MemberSyncOptions<State, Fields extends Partial<State>> {
  store: StoreApi<State>;
  persisted: PersistedFields<State, Fields>;
  /** Resolves with undefined when the server's data is unchanged. */
  fetchFields(): Promise<Partial<State> | undefined>;
}

/** Saved apart from the data, so that a refresh that finds no change rewrites only this. */
function definePersistedUpdateTime(
  dataKey: string,
): PersistedFields<SyncState, { updatedAt?: number }> {
  return {
    key: `${dataKey}/updatedAt`,
    version: 1,
    schema: z.object({ updatedAt: z.number().optional() }),
    selectFields: ({ updatedAt }) => ({ updatedAt }),
  };
}

/** Fills a store with the current member's data: first the saved copy, then the server's. */
export function createMemberSync<State extends SyncState, Fields extends Partial<State>>(
  context: ServiceContext,
  { store, persisted, fetchFields }: MemberSyncOptions<State, Fields>,
) {
  const { authStore, environmentStore, persistence } = context;
  const statusStore: StoreApi<SyncState> = store;
  let cacheLoad = Promise.resolve();

  async function loadCache(memberId: string, signal: AbortSignal): Promise<void> {
    const key = `members/${memberId}/${persisted.key}`;
    const [hasSavedData] = await Promise.all([
      persistence.persistFields(store, { ...persisted, key }, signal),
      persistence.persistFields(statusStore, definePersistedUpdateTime(key), signal),
    ]);
    if (signal.aborted) return;
    statusStore.setState(({ updatedAt }) => ({
      isCacheLoaded: true,
      updatedAt: hasSavedData ? updatedAt : undefined,
    }));
  }

  /** Reports its outcome in the store, and does not reject when the request fails. */
  const refresh = coalesceCalls(async () => {
    await cacheLoad;
    if (!selectHasActiveSession(authStore.getState()) || !store.getState().isCacheLoaded) return;
    if (selectIsOffline(environmentStore.getState())) {
      return statusStore.setState({ refreshError: 'offline' });
    }

    statusStore.setState({ isRefreshing: true });
    try {
      const fields = await fetchFields();
      if (fields) store.setState(fields);
      statusStore.setState({ isRefreshing: false, refreshError: undefined, updatedAt: Date.now() });
    } catch (error) {
      const failureKind = getApiFailure(error)?.kind;
      if (failureKind === 'cancelled') return;
      const refreshError = failureKind === 'unreachable' ? 'offline' : 'failed';
      statusStore.setState({ isRefreshing: false, refreshError });
    }
  });

  function start(): void {
    observeStore(authStore, selectMemberId, (memberId, signal) => {
      store.setState(store.getInitialState(), true);
      if (memberId) cacheLoad = loadCache(memberId, signal);
    });
    subscribeToRefreshTriggers(context, refresh);
  }

  return { start, refresh };
}
