import { Mutex } from 'async-mutex';

import { getApiFailure, hasProblemCode } from '@/api/apiError';
import type { ServiceContext } from '@/services/serviceContext';
import { createMemberSync } from '@/services/sync/createMemberSync';
import { persistedArtists, type FollowChange } from '@/stores/artistsStore';

function describeFollowError(error: unknown, { isFollowed }: FollowChange): string {
  if (hasProblemCode(error, 'follow_limit_reached')) {
    return "You can't follow more artists. Unfollow one first";
  }
  const advice =
    getApiFailure(error)?.kind === 'unreachable' ? 'Check your connection' : 'Try again';
  return `Couldn't ${isFollowed ? 'follow' : 'unfollow'} this artist. ${advice}`;
}

export function createArtistsService(context: ServiceContext) {
  const { memberApi, artistsStore, snackbarStore } = context;
  // Changes must reach the server in order, and a list read before a change must not overwrite it.
  const requestMutex = new Mutex();

  const { start, refresh } = createMemberSync(context, {
    store: artistsStore,
    persisted: persistedArtists,
    async fetchFields() {
      const followedArtists = await requestMutex.runExclusive(memberApi.fetchFollowedArtists);
      return { followedArtists, followedArtistIds: followedArtists.map(({ id }) => id) };
    },
  });

  /** False once a later change has replaced `change`, or its member has signed out. */
  function isPending(change: FollowChange): boolean {
    return artistsStore.getState().pendingChanges.get(change.artistId) === change;
  }

  async function sendChange(change: FollowChange): Promise<void> {
    if (!isPending(change)) return;
    try {
      await memberApi.setFollowed(change.artistId, change.isFollowed);
      artistsStore.getState().confirmChange(change);
    } catch (error) {
      const text = describeFollowError(error, change);
      if (isPending(change)) snackbarStore.getState().showSnackbar({ kind: 'error', text });
    }
    if (!isPending(change)) return;
    artistsStore.getState().settleChange(change);
    // Also after a failure, because only the response may have been lost.
    void refresh();
  }

  /** Takes effect in the store at once, and rolls back with a message if the request fails. */
  function setFollowed(artistId: string, isFollowed: boolean): Promise<void> {
    const change = { artistId, isFollowed };
    artistsStore.getState().beginChange(change);
    return requestMutex.runExclusive(() => sendChange(change));
  }

  /** A failed request leaves the saved detail, if any, in the store. */
  async function refreshDetail(artistId: string): Promise<void> {
    const detail = await memberApi.fetchArtist(artistId).catch(() => undefined);
    if (detail) artistsStore.getState().saveDetail(detail);
  }

  return { start, refresh, setFollowed, refreshDetail, searchArtists: memberApi.searchArtists };
}
