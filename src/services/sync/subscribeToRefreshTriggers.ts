import type { ServiceContext } from '@/services/serviceContext';
import { selectHasActiveSession, selectMemberId, type AuthState } from '@/stores/authStore';
import { selectIsOffline } from '@/stores/environmentStore';
import { observeStore } from '@/stores/observeStore';

function selectActiveMemberId(state: AuthState): string | undefined {
  return selectHasActiveSession(state) ? selectMemberId(state) : undefined;
}

/**
 * Calls `refresh` whenever a signed-in member's server data may be stale: at launch, after a
 * sign-in, on returning to the app (as from the store website) and on going offline or online.
 */
export function subscribeToRefreshTriggers(
  { authStore, environmentStore }: ServiceContext,
  refresh: () => Promise<void>,
): void {
  function refreshIfActive(): void {
    if (selectHasActiveSession(authStore.getState()) && environmentStore.getState().isForeground) {
      void refresh();
    }
  }

  observeStore(authStore, selectActiveMemberId, refreshIfActive);
  environmentStore.subscribe((state, previousState) => {
    const hasForegroundChanged = state.isForeground !== previousState.isForeground;
    if (hasForegroundChanged || selectIsOffline(state) !== selectIsOffline(previousState)) {
      refreshIfActive();
    }
  });
}
