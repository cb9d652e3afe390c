import { listContainerPaths, listTransferStates } from '@test/downloads';
import {
  ALBUM_TRACK_IDS,
  getAudibleMedia,
  launchWithDownloadedAlbum,
  playTracks,
} from '@test/playback';

describe('a fault of the decryptor', () => {
  async function playDuringFault(trackIds) {
    const app = await launchWithDownloadedAlbum();
    const importKey = jest
      .spyOn(app.platform.chunkDecryptor, 'importKey')
      .mockResolvedValue(() =>
        Promise.reject(new Error('AES decryption failed: Failed to allocate')),
      );
    await playTracks(app, trackIds);
    importKey.mockRestore();
    return app;
  }

  test('deletes no download', async () => {
    const app = await playDuringFault(ALBUM_TRACK_IDS);

    expect(listContainerPaths(app)).toHaveLength(ALBUM_TRACK_IDS.length);
  });

  test('leaves the track playable', async () => {
    const app = await playDuringFault(['album-1']);

    await playTracks(app, ['album-1']);

    expect(getAudibleMedia(app)).toBe('album-1.hiRes');
  });

  test('no longer shows Retry once the track has decrypted', async () => {
    const app = await playDuringFault(['album-1']);

    await playTracks(app, ['album-1']);

    expect(listTransferStates(app)).toEqual([]);
  });
});
