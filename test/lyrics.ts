import { selectActiveLineIndex } from '@/stores/lyricsStore';

import { buildAudioItem } from './factories';
import { launchTestApp, type TestApp } from './launchTestApp';
import { playTracks } from './playback';

/** Four lines of 4 s each. The last one ends with the track. */
export const SYNCED_LRC =
  '[00:10.00]One\n[00:14.00]Two\n[00:18.00]Three\n[00:22.00]\n[03:16.00]Four';

export const TWO_DEVICE_TRACKS = { audioItems: [buildAudioItem(), buildAudioItem({ id: '2' })] };

export function buildExternalFile(contents: string | Uint8Array) {
  const bytes = new Uint8Array(Buffer.from(contents));
  return { name: 'song.lrc', sizeBytes: bytes.length, readBytes: jest.fn(async () => bytes) };
}

/** Plays `TWO_DEVICE_TRACKS`, which both have `lyricsText` in the phone's music library. */
export async function playWithLyrics(app: TestApp, lyricsText = SYNCED_LRC) {
  app.platform.deviceLibrary.readEmbeddedLyrics.mockResolvedValue(lyricsText);
  await playTracks(app, ['device:1', 'device:2']);
}

export async function launchWithLyrics(lyricsText = SYNCED_LRC) {
  const app = await launchTestApp(TWO_DEVICE_TRACKS);
  await playWithLyrics(app, lyricsText);
  return app;
}

export async function addLyricsFile(app: TestApp, contents: string | Uint8Array) {
  app.platform.pickFile.mockResolvedValueOnce(buildExternalFile(contents));
  await app.lyricsService.addLyricsFile();
}

export function listLineTexts({ lyricsStore }: TestApp) {
  return lyricsStore.getState().timeline.lines.map((line) => line.text);
}

export function getActiveLineText(app: TestApp) {
  return listLineTexts(app)[selectActiveLineIndex(app.lyricsStore.getState()) ?? -1];
}
