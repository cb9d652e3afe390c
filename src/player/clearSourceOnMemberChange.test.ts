import { signOut } from '@test/appActions';
import { switchMember } from '@test/downloads';
import {
  ALBUM_TRACK_IDS,
  launchPlayingApp,
  launchWithDownloadedAlbum,
  playTracks,
} from '@test/playback';

const ALBUM_SOURCE = { kind: 'album', title: 'Harbour Lights' };

const getQueueSource = ({ queueStore }) => queueStore.getState().source;

async function launchPlayingAlbum() {
  const app = await launchWithDownloadedAlbum();
  await playTracks(app, ALBUM_TRACK_IDS, { source: ALBUM_SOURCE });
  return app;
}

test("another member's sign-in clears the source", async () => {
  const app = await launchPlayingAlbum();

  await switchMember(app, 'member-2');

  expect(getQueueSource(app)).toBeUndefined();
});

test("another member's sign-in clears a source that was restored while signed out", async () => {
  const firstLaunch = await launchPlayingAlbum();
  await signOut(firstLaunch);
  const app = await firstLaunch.relaunch();

  await switchMember(app, 'member-2');

  expect(getQueueSource(app)).toBeUndefined();
});

test('a cleared source does not return after a relaunch', async () => {
  const app = await launchPlayingAlbum();
  await switchMember(app, 'member-2');

  expect(getQueueSource(await app.relaunch())).toBeUndefined();
});

test("the same member's sign-in keeps the source", async () => {
  const app = await launchPlayingAlbum();

  await switchMember(app, app.authStore.getState().lastMemberId);

  expect(getQueueSource(app)).toEqual(ALBUM_SOURCE);
});

test("a guest's first sign-in keeps the source", async () => {
  const app = await launchPlayingApp({ source: ALBUM_SOURCE });

  await switchMember(app, 'member-1');

  expect(getQueueSource(app)).toEqual(ALBUM_SOURCE);
});
