import {
  MAX_SAVED_DETAIL_COUNT,
  selectFollowedArtists,
  selectIsFollowed,
} from '@/stores/artistsStore';
import { setConnectionType, switchMember } from '@test/downloads';
import { buildArtist, buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { getSnackbarText } from '@test/getSnackbarText';
import { launchTestApp } from '@test/launchTestApp';
import { buildFollowerOptions } from '@test/news';
import { deliverSlowResponses, startSlowRequest } from '@test/slowRequests';

const FOLLOWED_ID = 'artist-1';
const UNFOLLOWED_ID = 'artist-2';

function launchFollowerApp(options = {}) {
  return launchTestApp({ ...buildFollowerOptions(), ...options });
}

function isFollowed({ artistsStore }, artistId) {
  return selectIsFollowed(artistsStore.getState(), artistId);
}

function listFollowedNames({ artistsStore }) {
  return selectFollowedArtists(artistsStore.getState()).map(({ name }) => name);
}

function listFollowRequests({ server }) {
  return server.requestLog.filter((request) => request.endsWith('/follow'));
}

describe('setFollowed', () => {
  test('takes effect before the server answers', async () => {
    const app = await launchFollowerApp();
    app.server.setResponseMode('unresponsive');

    void app.artistsService.setFollowed(UNFOLLOWED_ID, true);

    expect(isFollowed(app, UNFOLLOWED_ID)).toBe(true);
  });

  test('is kept after an offline relaunch', async () => {
    const app = await launchFollowerApp();
    await app.artistsService.setFollowed(UNFOLLOWED_ID, true);
    await flushPromises();
    await setConnectionType(app, 'offline');

    expect(listFollowedNames(await app.relaunch())).toEqual(['Nagi Shirosawa', 'Kohaku Line']);
  });

  test.each([
    { verb: 'follow', artistId: UNFOLLOWED_ID, wasFollowed: false },
    { verb: 'unfollow', artistId: FOLLOWED_ID, wasFollowed: true },
  ])('rolls a failed $verb back with a message', async ({ verb, artistId, wasFollowed }) => {
    const app = await launchFollowerApp({ connectionType: 'offline' });

    await app.artistsService.setFollowed(artistId, !wasFollowed);

    expect(isFollowed(app, artistId)).toBe(wasFollowed);
    expect(getSnackbarText(app)).toBe(`Couldn't ${verb} this artist. Check your connection`);
  });

  test('explains a refusal at the follow limit', async () => {
    const app = await launchFollowerApp();
    const refusal = { status: 409, body: { code: 'follow_limit_reached' } };
    jest.spyOn(app.server, 'handleRequest').mockResolvedValueOnce(refusal);

    await app.artistsService.setFollowed(UNFOLLOWED_ID, true);

    expect(getSnackbarText(app)).toBe("You can't follow more artists. Unfollow one first");
  });

  test('sends only the last of the toggles made during a request', async () => {
    const app = await launchFollowerApp();
    const { setFollowed } = app.artistsService;
    await startSlowRequest(app.server, () => setFollowed(UNFOLLOWED_ID, true));

    void setFollowed(UNFOLLOWED_ID, false);
    void setFollowed(UNFOLLOWED_ID, true);
    void setFollowed(UNFOLLOWED_ID, false);
    await deliverSlowResponses();

    expect(listFollowRequests(app)).toEqual([
      'PUT /artists/artist-2/follow',
      'DELETE /artists/artist-2/follow',
    ]);
  });

  test.each([
    ['an earlier toggle', (service) => service.setFollowed(UNFOLLOWED_ID, false)],
    ['a refresh', (service) => service.refresh()],
  ])('is never undone by the response to %s', async (_name, sendEarlierRequest) => {
    const app = await launchFollowerApp();
    await startSlowRequest(app.server, () => sendEarlierRequest(app.artistsService));
    const displayedStates = new Set();
    app.artistsStore.subscribe(() => displayedStates.add(isFollowed(app, UNFOLLOWED_ID)));

    void app.artistsService.setFollowed(UNFOLLOWED_ID, true);
    await flushPromises();
    await deliverSlowResponses();

    expect([...displayedStates]).toEqual([true]);
  });

  test('rolls back to the last toggle that the server accepted', async () => {
    const app = await launchFollowerApp();
    await startSlowRequest(app.server, () => app.artistsService.setFollowed(UNFOLLOWED_ID, true));
    app.server.setResponseMode('offline');

    void app.artistsService.setFollowed(UNFOLLOWED_ID, false);
    await deliverSlowResponses();

    expect(isFollowed(app, UNFOLLOWED_ID)).toBe(true);
  });

  test('follows an artist that is in no store, during the first sync', async () => {
    const app = await launchFollowerApp({ isSignedIn: false });
    await app.signInService.signIn();
    expect(app.artistsStore.getState().updatedAt).toBeUndefined();

    await app.artistsService.setFollowed(UNFOLLOWED_ID, true);
    await flushPromises();

    expect(listFollowedNames(app)).toEqual(['Nagi Shirosawa', 'Kohaku Line']);
  });

  test('silently drops a queued change when another member signs in', async () => {
    const app = await launchFollowerApp();
    await startSlowRequest(app.server, app.artistsService.refresh);
    void app.artistsService.setFollowed(UNFOLLOWED_ID, true);

    await switchMember(app, 'member-2');
    await deliverSlowResponses();

    expect(listFollowRequests(app)).toEqual([]);
    expect(getSnackbarText(app)).toBeUndefined();
  });
});

describe('refreshDetail', () => {
  test('keeps the saved releases after an offline relaunch', async () => {
    const app = await launchFollowerApp({ products: [buildProduct()] });
    await app.artistsService.refreshDetail(FOLLOWED_ID);
    await setConnectionType(app, 'offline');
    const { artistsService, artistsStore } = await app.relaunch();

    await artistsService.refreshDetail(FOLLOWED_ID);

    expect(artistsStore.getState().details).toMatchObject([
      { latestReleases: [{ title: 'Room 504' }] },
    ]);
  });

  test('evicts the least recently fetched detail beyond MAX_SAVED_DETAIL_COUNT', async () => {
    const artistIds = Array.from(
      { length: MAX_SAVED_DETAIL_COUNT + 1 },
      (_, index) => `artist-${index}`,
    );
    const app = await launchFollowerApp({ artists: artistIds.map((id) => buildArtist({ id })) });

    await Promise.all(artistIds.map(app.artistsService.refreshDetail));

    const savedIds = app.artistsStore.getState().details.map(({ id }) => id);
    expect(savedIds).toEqual(artistIds.slice(1).reverse());
  });
});
