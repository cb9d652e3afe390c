import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { downloadProduct } from '@test/downloads';
import { buildClip, corruptContainer, deferDecryptions } from '@test/playback';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';

function renderVideoScreen(arrangeAfterDownload = () => {}) {
  return renderApp({
    route: 'Video',
    params: { trackId: 'clip-1' },
    isSignedIn: true,
    products: [buildClip()],
    async arrange(app) {
      await downloadProduct(app, 'clip');
      arrangeAfterDownload(app);
    },
  });
}

function advanceTimers(elapsedMs) {
  return actAndFlush(() => jest.advanceTimersByTime(elapsedMs));
}

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

beforeEach(() => setWindowSize(390, 844));

test('shows the title and the position of the playing clip', async () => {
  const { platform } = await renderVideoScreen();

  await actAndFlush(() => platform.videoPlayer.advancePlayback(5_000));

  expect(screen.getByRole('heading', { name: 'August Wires' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({
    text: '0:05 of 3:20',
  });
});

test('shows a spinner while the clip is decrypted', async () => {
  await renderVideoScreen(deferDecryptions);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
});

test('pauses the clip', async () => {
  const { platform } = await renderVideoScreen();

  await pressButton('Pause');

  expect(platform.videoPlayer.isAudible()).toBe(false);
});

test.each([
  ['Back 10 seconds', 20_000],
  ['Forward 10 seconds', 40_000],
])('"%s" moves from 30 s to %d ms', async (label, expectedMs) => {
  const { videoController, platform } = await renderVideoScreen();
  await actAndFlush(() => videoController.seekTo(30_000));

  await pressButton(label);

  expect(platform.videoPlayer.state.positionMs).toBe(expectedMs);
});

test('replays a clip that has ended', async () => {
  const { platform } = await renderVideoScreen();
  await actAndFlush(platform.videoPlayer.playToEnd);

  await pressButton('Replay');

  expect(platform.videoPlayer.state).toMatchObject({ positionMs: 0, isPaused: false });
});

test('retries a clip that failed', async () => {
  const { platform } = await renderVideoScreen();
  await actAndFlush(() => platform.videoPlayer.emit({ type: 'error', cause: 'Decoder error' }));
  expect(screen.getByText("Can't play this video")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(platform.videoPlayer.isAudible()).toBe(true);
});

test('leads from a damaged clip to Purchases', async () => {
  await renderVideoScreen((app) => corruptContainer(app, 'clip-1'));

  await pressButton('Go to Purchases');

  expect(screen.getByRole('heading', { name: 'Purchases' })).toBeOnTheScreen();
});

test('shares the clip with its store page', async () => {
  const { platform } = await renderVideoScreen();

  await pressButton('Share');

  expect(platform.openShareSheet).toHaveBeenCalledWith({
    text: 'Listening to August Wires / Nagi Shirosawa',
    url: 'https://store.test/products/clip',
  });
});

test('stops the clip when it is closed', async () => {
  const { platform } = await renderVideoScreen();

  await pressButton('Close video');

  expect(platform.videoPlayer.isAudible()).toBe(false);
});

test('enters full screen when the phone is rotated', async () => {
  await renderVideoScreen();

  await actAndFlush(() => setWindowSize(844, 390));

  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
});

describe('in full screen', () => {
  test('requests the landscape orientation', async () => {
    await renderVideoScreen();

    await pressButton('Full screen');

    expect(screen.UNSAFE_queryAllByProps({ screenOrientation: 'landscape' })).not.toHaveLength(0);
  });

  test('hides the controls after 3 s', async () => {
    await renderVideoScreen();
    await pressButton('Full screen');

    await advanceTimers(3_000);

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  test('keeps the controls of a paused clip', async () => {
    await renderVideoScreen();
    await pressButton('Full screen');
    await pressButton('Pause');

    await advanceTimers(3_000);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('keeps the controls while the seek bar is dragged', async () => {
    await renderVideoScreen();
    await pressButton('Full screen');
    await actAndFlush(getByGestureTestId('seek-pan').handlers.onStart);

    await advanceTimers(3_000);

    expect(screen.getByLabelText('Playback position')).toBeOnTheScreen();
  });

  test('keeps the controls that a screen reader asked for', async () => {
    await renderVideoScreen();
    await pressButton('Full screen');
    await advanceTimers(3_000);

    fireEvent(screen.getByRole('button', { name: 'Show controls' }), 'accessibilityTap');
    await advanceTimers(3_000);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
