import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';
import { launchPlayingApp } from '@test/playback';

import { usePlaybackPosition } from './usePlaybackPosition';

/** As the precision of `toBeCloseTo`, it allows 50 ms: animations advance in whole frames. */
const FRAME_PRECISION = -2;

async function renderPosition() {
  const app = await launchPlayingApp();
  const { result } = renderHook(usePlaybackPosition, {
    wrapper: ({ children }) => <ServicesContext value={app}>{children}</ServicesContext>,
  });
  return { ...app, positionMs: result.current };
}

test.each([
  { rate: 1, expectedMs: 600 },
  { rate: 0.5, expectedMs: 300 },
])(
  'advances by $expectedMs ms in 600 ms without a progress event at rate $rate',
  async ({ rate, expectedMs }) => {
    const { playbackController, positionMs } = await renderPosition();

    playbackController.setRate(rate);
    jest.advanceTimersByTime(600);

    expect(positionMs.get()).toBeCloseTo(expectedMs, FRAME_PRECISION);
  },
);

test('stops one second after the last progress event', async () => {
  const { positionMs } = await renderPosition();

  jest.advanceTimersByTime(5_000);

  expect(positionMs.get()).toBe(1_000);
});

test('stays at the target of a seek while paused', async () => {
  const { playbackController, positionMs } = await renderPosition();
  playbackController.pause();

  playbackController.seekTo(60_000);
  jest.advanceTimersByTime(1_000);

  expect(positionMs.get()).toBe(60_000);
});
