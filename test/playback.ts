import { getPlayOrder } from '@/core/queue/queue';
import type { PlayTracksRequest } from '@/player/createQueueCommands';
import { selectCurrentTrackId } from '@/stores/queueStore';

import { buildAlbum, downloadProduct, launchMemberApp, listContainerPaths } from './downloads';
import { buildAudioItem, buildProduct } from './factories';
import { paddingChunkDecryptor } from './fakes/nodeChunkDecryptor';
import { flushPromises } from './flushPromises';
import { launchTestApp, type TestApp, type TestAppOptions } from './launchTestApp';

export const DEVICE_SONGS = ['1', '2', '3'].map((id) =>
  buildAudioItem({ id, title: `Song ${id}` }),
);
export const DEVICE_TRACK_IDS = ['device:1', 'device:2', 'device:3'];
export const ALBUM_TRACK_IDS = ['album-1', 'album-2', 'album-3', 'album-4'];

/** A video clip whose track is `clip-1`. */
export function buildClip() {
  return buildProduct({ id: 'clip', type: 'videoClip', title: 'August Wires' });
}

export async function playTracks(
  app: TestApp,
  trackIds: string[],
  options: Partial<PlayTracksRequest> = {},
) {
  const source = { kind: 'library', title: 'Songs' } as const;
  app.playbackController.playTracks({ trackIds, source, ...options });
  await flushPromises();
}

export async function pressPlay({ playbackController }: TestApp) {
  playbackController.play();
  await flushPromises();
}

/** Launches as a guest and plays `DEVICE_TRACK_IDS`. */
export async function launchPlayingApp(options: Partial<PlayTracksRequest> = {}) {
  const app = await launchTestApp({ audioItems: DEVICE_SONGS });
  await playTracks(app, DEVICE_TRACK_IDS, options);
  return app;
}

/** Launches as a member who has downloaded the product `album`, with `ALBUM_TRACK_IDS`. */
export async function launchWithDownloadedAlbum(options: TestAppOptions = {}) {
  const products = [buildAlbum('album', ALBUM_TRACK_IDS.length)];
  const app = await launchMemberApp({ products, ...options });
  await downloadProduct(app, 'album');
  return app;
}

export function getCurrentTrackId({ queueStore }: TestApp) {
  return selectCurrentTrackId(queueStore.getState());
}

export function listQueuedTrackIds({ queueStore }: TestApp) {
  return getPlayOrder(queueStore.getState().queue).map((entry) => entry.trackId);
}

/** The fake media of a store track repeats `<trackId>.<quality>;`. */
function readMediaLabel(file: Buffer | undefined) {
  return file?.toString().split(';')[0];
}

export function listDecryptedMedia({ phone }: TestApp) {
  return [...phone.disk.cache.values()].map(readMediaLabel).sort();
}

/** Returns `<trackId>.<quality>` of the decrypted file that is playing, or a device track's URI. */
export function getAudibleMedia(app: TestApp, player = app.platform.audioPlayer) {
  if (!player.isAudible()) return undefined;
  const { uri } = player.state;
  const cachePath = uri.replace(app.platform.cacheStorage.getUri(''), '');
  return readMediaLabel(app.phone.disk.cache.get(cachePath)) ?? uri;
}

/** Makes each decryption wait. Returns their resume functions, in the order of their start. */
export function deferDecryptions({ platform }: TestApp) {
  const resumeFunctions: (() => void)[] = [];
  platform.chunkDecryptor.importKey = async (fileKey, additionalData) => {
    await new Promise<void>((resolve) => resumeFunctions.push(resolve));
    return paddingChunkDecryptor.importKey(fileKey, additionalData);
  };
  return resumeFunctions;
}

export function corruptContainer(app: TestApp, trackId: string) {
  const path = listContainerPaths(app).find((path) => path.includes(`/${trackId}.`)) ?? '';
  app.phone.disk.documents.get(path)?.fill(0, 100, 200);
}
