import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { MediaPlayerEvent } from '@/platform/mediaPlayer';

export function createFakeMediaPlayer() {
  return {
    ...createEventEmitter<MediaPlayerEvent>(),
    View: () => null,
    setSource: jest.fn(),
    clearSource: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setRate: jest.fn(),
  };
}
