import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { RemoteCommand } from '@/platform/mediaSession';

export function createFakeMediaSession() {
  return {
    ...createEventEmitter<RemoteCommand>(),
    enableControls: jest.fn(async () => {}),
    disableControls: jest.fn(async () => {}),
    setMetadata: jest.fn(async () => {}),
    setPlaybackState: jest.fn(async () => {}),
  };
}
