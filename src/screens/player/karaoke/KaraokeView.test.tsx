import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { playWithLyrics, TWO_DEVICE_TRACKS } from '@test/lyrics';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';

function renderKaraoke(lyricsText?: string) {
  return renderApp({
    ...TWO_DEVICE_TRACKS,
    async arrange(app) {
      await playWithLyrics(app, lyricsText);
      app.playbackController.pause();
      app.playerViewStore.getState().setPlayerView('karaoke');
    },
  });
}

async function seekAndFinishAnimations(app, positionMs) {
  await actAndFlush(() => app.playbackController.seekTo(positionMs));
  await actAndFlush(() => jest.advanceTimersByTime(500));
}

function listAnimatedStyles(testId) {
  return screen.getAllByTestId(testId, { includeHiddenElements: true }).map(getAnimatedStyle);
}

test('shows the lines at 1.5 times the lyric size', async () => {
  await renderKaraoke();

  expect(screen.getByText('One')).toHaveStyle({ fontSize: 36 });
});

test('fills each word up to the playback position', async () => {
  const app = await renderKaraoke('[00:10.00]to <00:11.00>gold <00:13.00>now<00:14.00>');

  await seekAndFinishAnimations(app, 11_500);

  const clipOffsets = listAnimatedStyles('segment-fill').map(
    (style) => style.transform[0].translateX,
  );
  expect(clipOffsets).toEqual(['0%', '-75%', '-100%']);
});

test.each([
  [7_500, [1, 1, 1]],
  [8_500, [1, 1, 0]],
  [9_500, [1, 0, 0]],
])(
  'at %i ms, the count-in dots of a line at 10 s have opacities %j',
  async (positionMs, opacities) => {
    const app = await renderKaraoke();

    await seekAndFinishAnimations(app, positionMs);

    expect(listAnimatedStyles('count-in-dot').map((style) => style.opacity)).toEqual(opacities);
  },
);

test('asks for the first line of a loop', async () => {
  await renderKaraoke();

  await pressButton('Loop, Off');

  expect(screen.getByText('Tap the first line to loop')).toBeOnTheScreen();
});

test('asks for the last line of a loop after the first', async () => {
  await renderKaraoke();
  await pressButton('Loop, Off');

  await pressButton('One');

  expect(screen.getByText('Tap the last line, or the same one')).toBeOnTheScreen();
});

test('marks the looped lines from A to B', async () => {
  await renderKaraoke();

  await pressButton('Loop, Off');
  await pressButton('One');
  await pressButton('Two');

  expect(screen.getByRole('button', { name: 'One, in the loop' })).toHaveTextContent(/^A/);
  expect(screen.getByRole('button', { name: 'Two, in the loop' })).toHaveTextContent(/^B/);
});

test('decreases the playback rate by 0.1', async () => {
  const app = await renderKaraoke();

  await pressButton('Decrease speed');

  expect(screen.getByText('0.9×')).toBeOnTheScreen();
  expect(app.platform.audioPlayer.state.rate).toBe(0.9);
});

test.each([
  [0.5, 'Decrease speed'],
  [1.5, 'Increase speed'],
])('at speed %d, disables %s', async (rate, name) => {
  const app = await renderKaraoke();

  await actAndFlush(() => app.playbackController.setRate(rate));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['Increase offset', '+0.1 s'],
  ['Decrease offset', '−0.1 s'],
])('%s shows %s', async (name, expectedText) => {
  await renderKaraoke();

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives unsynced lyrics the large text, without speed, loop and offset', async () => {
  await renderKaraoke('Plain words');

  expect(screen.getByText('Plain words')).toHaveStyle({ fontSize: 36 });
  expect(screen.queryByRole('button', { name: /speed|Loop|offset/ })).not.toBeOnTheScreen();
});

test("keeps the speed control while the next track's lyrics load", async () => {
  const { playbackController, platform } = await renderKaraoke();
  await pressButton('Decrease speed');
  platform.deviceLibrary.readEmbeddedLyrics.mockReturnValue(new Promise(() => {}));

  await actAndFlush(playbackController.skipToNext);

  expect(screen.getByText('0.9×')).toBeOnTheScreen();
});

test('changes the text size in the menu', async () => {
  await renderKaraoke();

  await pressButton('Lyrics options');
  await pressButton('Increase text size');

  expect(screen.getByText('Three', { includeHiddenElements: true })).toHaveStyle({ fontSize: 39 });
});

test('hides the translation with its switch in the menu', async () => {
  await renderKaraoke('[00:01.00]空\n[00:01.00]sky');
  expect(screen.getByText('sky')).toBeOnTheScreen();

  await pressButton('Lyrics options');
  await pressElement(screen.getByRole('switch', { name: 'Show translation' }));

  expect(screen.queryByText('sky', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('reports a playback failure', async () => {
  const { playbackStore } = await renderKaraoke();

  await actAndFlush(() => playbackStore.setState({ status: 'failed' }));

  expect(screen.getByText("Can't play this track")).toBeOnTheScreen();
});

test('closes to the lyrics', async () => {
  const app = await renderKaraoke();

  await pressButton('Close karaoke mode');

  expect(app.playerViewStore.getState().playerView).toBe('lyrics');
});
