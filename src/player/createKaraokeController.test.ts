import { flushPromises } from '@test/flushPromises';
import { addLyricsFile, getActiveLineText, launchWithLyrics } from '@test/lyrics';
import { getCurrentTrackId, playTracks } from '@test/playback';

async function launchKaraoke(lyricsText?: string) {
  const app = await launchWithLyrics(lyricsText);
  app.playerViewStore.getState().setPlayerView('karaoke');
  return app;
}

function loopLines({ karaokeController }, firstIndex, lastIndex) {
  karaokeController.toggleLoop();
  karaokeController.selectLine(firstIndex);
  karaokeController.selectLine(lastIndex);
}

function expectNoLoop(app) {
  expect(app.karaokeStore.getState().loop.phase).toBe('off');
  expect(getLoopRange(app)).toBeUndefined();
}

const getLoopRange = (app) => app.playbackStore.getState().loopRange;
const getPositionMs = (app) => app.platform.audioPlayer.state.positionMs;

describe('karaoke mode', () => {
  test('keeps the screen awake', async () => {
    const app = await launchKaraoke();

    expect(app.platform.setKeepScreenAwake.mock.calls).toEqual([[true]]);
  });

  test.each(['lyrics', 'closed'])('releases the screen when the view becomes %s', async (view) => {
    const app = await launchKaraoke();

    app.playerViewStore.getState().setPlayerView(view);

    expect(app.platform.setKeepScreenAwake).toHaveBeenLastCalledWith(false);
  });

  test.each([
    { lyrics: 'synced', lyricsText: '[00:01.00]Other', expectedRate: 0.7 },
    { lyrics: 'unsynced', lyricsText: 'Plain words', expectedRate: 1 },
    { lyrics: 'no', lyricsText: undefined, expectedRate: 1 },
  ])(
    'plays a next track with $lyrics lyrics at speed $expectedRate after 0.7',
    async ({ lyricsText, expectedRate }) => {
      const { playbackController, platform } = await launchKaraoke();
      playbackController.setRate(0.7);
      platform.deviceLibrary.readEmbeddedLyrics.mockResolvedValue(lyricsText);

      playbackController.skipToNext();
      await flushPromises();

      expect(platform.audioPlayer.state.rate).toBe(expectedRate);
    },
  );

  test('restores the normal speed on leaving', async () => {
    const app = await launchKaraoke();
    app.playbackController.setRate(0.7);

    app.playerViewStore.getState().setPlayerView('lyrics');

    expect(app.platform.audioPlayer.state.rate).toBe(1);
  });

  test('clears the loop on leaving', async () => {
    const app = await launchKaraoke();
    loopLines(app, 0, 1);

    app.playerViewStore.getState().setPlayerView('lyrics');

    expectNoLoop(app);
  });
});

describe('seeking by line', () => {
  test('seeks to a selected line', async () => {
    const app = await launchKaraoke();

    app.karaokeController.selectLine(1);

    expect(getPositionMs(app)).toBe(14_000);
  });

  test('applies the offset to the seek', async () => {
    const app = await launchKaraoke();
    app.lyricsStore.getState().setOffsetMs(-700);

    app.karaokeController.selectLine(1);

    expect(getPositionMs(app)).toBe(14_700);
  });

  test.each([
    ['restartLine', 16_000, 14_000],
    ['restartLine', 60_000, 18_000],
    ['skipToNextLine', 0, 10_000],
    ['skipToNextLine', 16_000, 18_000],
    ['skipToNextLine', 60_000, 196_000],
    ['skipToNextLine', 197_000, 197_000],
  ])('%s goes from %i ms to %i ms', async (command, positionMs, expectedPositionMs) => {
    const app = await launchKaraoke();
    app.playbackController.seekTo(positionMs);

    app.karaokeController[command]();

    expect(getPositionMs(app)).toBe(expectedPositionMs);
  });
});

describe('loop', () => {
  test.each([
    ['one line', 1, 1, { startMs: 14_000, endMs: 18_000 }],
    ['a range', 0, 1, { startMs: 10_000, endMs: 18_000 }],
    ['a range selected backwards', 1, 0, { startMs: 10_000, endMs: 18_000 }],
    ['a line without the break after it', 2, 2, { startMs: 18_000, endMs: 24_000 }],
  ])('covers %s', async (_selection, firstIndex, lastIndex, expectedRange) => {
    const app = await launchKaraoke();

    loopLines(app, firstIndex, lastIndex);

    expect(getLoopRange(app)).toEqual(expectedRange);
  });

  test('starts at its first line when playback is outside it', async () => {
    const app = await launchKaraoke();

    loopLines(app, 1, 2);

    expect(getPositionMs(app)).toBe(14_000);
  });

  test('does not interrupt playback that is inside it', async () => {
    const app = await launchKaraoke();
    app.playbackController.seekTo(15_000);

    loopLines(app, 0, 1);

    expect(getPositionMs(app)).toBe(15_000);
  });

  test('repeats without highlighting the line after it', async () => {
    const app = await launchKaraoke();
    loopLines(app, 0, 1);
    const activeTexts = [];
    app.lyricsStore.subscribe(() => activeTexts.push(getActiveLineText(app)));

    await app.platform.audioPlayer.advancePlayback(13_000);

    expect(activeTexts).toEqual(['Two', 'One', 'Two']);
  });

  test('overrides auto-advance when it holds the last line', async () => {
    const app = await launchKaraoke();
    loopLines(app, 3, 3);

    await app.platform.audioPlayer.playToEnd();

    expect(getCurrentTrackId(app)).toBe('device:1');
    expect(getPositionMs(app)).toBe(196_000);
  });

  test('moves with the offset', async () => {
    const app = await launchKaraoke();
    loopLines(app, 1, 1);

    app.lyricsStore.getState().setOffsetMs(300);

    expect(getLoopRange(app)).toEqual({ startMs: 13_700, endMs: 17_700 });
  });

  test('makes Next line wrap from its last line to its first', async () => {
    const app = await launchKaraoke();
    app.playbackController.seekTo(15_000);
    loopLines(app, 0, 1);

    app.karaokeController.skipToNextLine();

    expect(getPositionMs(app)).toBe(10_000);
  });

  test.each([
    ['Loop is pressed again', (app) => app.karaokeController.toggleLoop()],
    ['a line outside it is selected', (app) => app.karaokeController.selectLine(2)],
    ['the track changes', (app) => app.playbackController.skipToNext()],
    ['the same track starts in a new queue', (app) => playTracks(app, ['device:1'])],
    ['the lyrics are replaced', (app) => addLyricsFile(app, '[00:01.00]Other')],
  ])('is cleared when %s', async (_event, performAction) => {
    const app = await launchKaraoke();
    loopLines(app, 0, 1);

    await performAction(app);

    expectNoLoop(app);
  });

  test('is cleared when the offset moves it before the start of the track', async () => {
    const app = await launchKaraoke('[00:01.00]One\n[00:03.00]Two');
    loopLines(app, 0, 0);

    app.lyricsStore.getState().setOffsetMs(4_000);

    expectNoLoop(app);
  });
});
