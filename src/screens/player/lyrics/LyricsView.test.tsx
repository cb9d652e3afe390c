import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { buildExternalFile, launchWithLyrics } from '@test/lyrics';
import { playTracks } from '@test/playback';
import { actAndFlush, pressButton } from '@test/renderApp';

import { LyricsView } from './LyricsView';

async function renderLyricsView(app) {
  const onRender = jest.fn();
  render(
    <ServicesContext value={app}>
      <ThemeProvider colorScheme="dark">
        <Profiler id="lyrics" onRender={onRender}>
          <LyricsView />
        </Profiler>
      </ThemeProvider>
    </ServicesContext>,
  );
  await actAndFlush();
  return { ...app, onRender };
}

async function renderWithLyrics(lyricsText?: string) {
  return renderLyricsView(await launchWithLyrics(lyricsText));
}

test('highlights the active line', async () => {
  const app = await renderWithLyrics();

  await actAndFlush(() => app.platform.audioPlayer.advancePlayback(14_000));

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Two');
});

test('seeks to a tapped line', async () => {
  const app = await renderWithLyrics();

  await pressButton('Three');

  expect(app.platform.audioPlayer.state.positionMs).toBe(18_000);
});

test('renders nothing for progress events within a line', async () => {
  const app = await renderWithLyrics();
  await pressButton('One');
  app.onRender.mockClear();

  await actAndFlush(() => app.platform.audioPlayer.advancePlayback(3_000));

  expect(app.onRender).not.toHaveBeenCalled();
});

test('mounts only the visible part of 2,000 lines', async () => {
  const lrcLines = Array.from({ length: 2_000 }, (_, index) => `[${index}:01]Line ${index}`);

  await renderWithLyrics(lrcLines.join('\n'));

  expect(screen.getAllByRole('button').length).toBeLessThan(30);
});

test('shows unsynced lyrics as text that cannot be tapped', async () => {
  await renderWithLyrics('Plain words');

  expect(screen.getByText('Plain words')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('offers to add a file to a track without lyrics', async () => {
  const app = await renderWithLyrics('');
  app.platform.pickFile.mockResolvedValue(buildExternalFile('[00:01.00]Added'));
  expect(screen.getByText('No lyrics for this track')).toBeOnTheScreen();

  await pressButton('Add lyrics file');

  expect(screen.getByRole('button', { name: 'Added' })).toBeOnTheScreen();
});

test('shows a skeleton while the lyrics load', async () => {
  const app = await launchWithLyrics();
  app.platform.deviceLibrary.readEmbeddedLyrics.mockReturnValueOnce(new Promise(() => {}));
  await playTracks(app, ['device:2']);

  await renderLyricsView(app);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('recovers from a failed load with Try again', async () => {
  const app = await launchWithLyrics();
  app.platform.deviceLibrary.readEmbeddedLyrics.mockRejectedValueOnce(new Error('I/O error'));
  await playTracks(app, ['device:2']);
  await renderLyricsView(app);
  expect(screen.getByText("Couldn't load the lyrics")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'One' })).toBeOnTheScreen();
});

describe('auto-scroll', () => {
  // React Native's Jest preset makes this method a mock.
  const { scrollTo } = ScrollView.prototype;

  async function renderMeasuredList() {
    const app = await renderWithLyrics();
    const list = screen.getByTestId('lyric-lines');
    const layout = { width: 400, height: 900 };
    await actAndFlush(() => fireEvent(list, 'layout', { nativeEvent: { layout } }));
    scrollTo.mockClear();
    return { ...app, dragList: () => actAndFlush(() => fireEvent(list, 'scrollBeginDrag')) };
  }

  test('starts one animated scroll when the line changes', async () => {
    const app = await renderMeasuredList();

    await actAndFlush(() => app.playbackController.seekTo(14_000));

    expect(scrollTo.mock.calls).toMatchObject([[{ animated: true }]]);
  });

  test('is suspended for 3 s after a manual scroll', async () => {
    const app = await renderMeasuredList();
    await app.dragList();

    await actAndFlush(() => app.playbackController.seekTo(14_000));
    await actAndFlush(() => jest.advanceTimersByTime(2_800));
    expect(scrollTo).not.toHaveBeenCalled();

    await actAndFlush(() => jest.advanceTimersByTime(200));
    expect(scrollTo).toHaveBeenCalled();
  });

  test('resumes at once when a line is tapped', async () => {
    const app = await renderMeasuredList();
    await app.dragList();

    await pressButton('Three');

    expect(scrollTo).toHaveBeenCalled();
  });
});
