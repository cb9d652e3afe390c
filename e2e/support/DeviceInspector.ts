import { buffer } from 'node:stream/consumers';

import { expect, type Page } from '@playwright/test';

import type { RemoteCommand } from '@/platform/mediaSession';

const MIN_POSITION_ADVANCE_MS = 500;

type StorageName = 'documentStorage' | 'cacheStorage';

/** Reads what the screen does not show: the media elements, the stored files and device effects. */
export class DeviceInspector {
  constructor(private readonly page: Page) {}

  /** Describes the element that is playing, or else the first one with a source. */
  getMediaState() {
    return this.page.evaluate(() => {
      const elements = [...document.querySelectorAll<HTMLVideoElement>('video[src]')];
      const element = elements.find(({ paused }) => !paused) ?? elements[0];
      return {
        isPlaying: element?.paused === false,
        positionMs: Math.round((element?.currentTime ?? 0) * 1000),
        rate: element?.playbackRate,
      };
    });
  }

  async getMediaPositionMs() {
    return (await this.getMediaState()).positionMs;
  }

  async expectMediaToAdvance() {
    await expect.poll(() => this.getMediaState()).toMatchObject({ isPlaying: true });
    const startPositionMs = await this.getMediaPositionMs();
    await expect
      .poll(() => this.getMediaPositionMs())
      .toBeGreaterThan(startPositionMs + MIN_POSITION_ADVANCE_MS);
  }

  /** Presses a lock-screen or headset button. */
  sendRemoteCommand(command: RemoteCommand) {
    return this.page.evaluate((command) => preview.remoteCommands.emit(command), command);
  }

  getEffects() {
    return this.page.evaluate(() => preview.deviceEffects);
  }

  listDirectory(storageName: StorageName, path: string) {
    return this.page.evaluate(
      ({ storageName, path }) => preview.services.platform[storageName].listDirectory(path),
      { storageName, path },
    );
  }

  async readFile(storageName: StorageName, path: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.page.evaluate(
        ({ storageName, path }) => {
          const href = preview.services.platform[storageName].getUri(path);
          Object.assign(document.createElement('a'), { href, download: 'file' }).click();
        },
        { storageName, path },
      ),
    ]);
    return buffer(await download.createReadStream());
  }
}
