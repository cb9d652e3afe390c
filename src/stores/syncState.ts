/** The status of a store that caches the signed-in member's data from the server. */
export interface SyncState {
  /** The copy on this phone has been read, whether or not one existed. */
  isCacheLoaded: boolean;
  isRefreshing: boolean;
  /** The outcome of the last refresh, if it failed. */
  refreshError: 'offline' | 'failed' | undefined;
  /** Time of the last successful refresh. */
  updatedAt: number | undefined;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isCacheLoaded: false,
  isRefreshing: false,
  refreshError: undefined,
  updatedAt: undefined,
};

export function selectHasData(state: SyncState): boolean {
  return state.isCacheLoaded && state.updatedAt !== undefined;
}
