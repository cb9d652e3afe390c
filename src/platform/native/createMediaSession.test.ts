import { MediaControl, PlaybackState } from 'expo-media-control';

import { createMediaSession } from './createMediaSession';

jest.mock('expo-media-control', () => ({
  Command: {
    PLAY: 'play',
    PAUSE: 'pause',
    STOP: 'stop',
    NEXT_TRACK: 'nextTrack',
    PREVIOUS_TRACK: 'previousTrack',
    SEEK: 'seek',
  },
  PlaybackState: { PLAYING: 2, PAUSED: 3 },
  MediaControl: {
    enableMediaControls: jest.fn(),
    disableMediaControls: jest.fn(),
    updateMetadata: jest.fn(),
    updatePlaybackState: jest.fn(),
    addListener: jest.fn(),
  },
}));

const METADATA = {
  title: 'Last Ferry Home',
  artistName: 'Nagi Shirosawa',
  albumTitle: 'Harbour Lights',
  durationMs: 248_500,
};

function collectCommands(nativeEvent) {
  const commands = [];
  createMediaSession().subscribe((command) => commands.push(command));
  const [emitNativeEvent] = MediaControl.addListener.mock.lastCall;
  emitNativeEvent(nativeEvent);
  return commands;
}

beforeEach(() => jest.clearAllMocks());

test('enables the controls once for simultaneous calls', async () => {
  const mediaSession = createMediaSession();

  await Promise.all([mediaSession.enableControls(), mediaSession.enableControls()]);

  expect(MediaControl.enableMediaControls.mock.calls).toEqual([
    [{ capabilities: ['previousTrack', 'play', 'pause', 'nextTrack', 'seek'] }],
  ]);
});

test('enables the controls again after they were disabled', async () => {
  const mediaSession = createMediaSession();
  await mediaSession.enableControls();
  await mediaSession.disableControls();

  await mediaSession.enableControls();

  expect(MediaControl.disableMediaControls).toHaveBeenCalledTimes(1);
  expect(MediaControl.enableMediaControls).toHaveBeenCalledTimes(2);
});

test('enables the controls again after a failed attempt', async () => {
  const mediaSession = createMediaSession();
  MediaControl.enableMediaControls.mockRejectedValueOnce(new Error('ENABLE_FAILED'));
  await expect(mediaSession.enableControls()).rejects.toThrow('ENABLE_FAILED');

  await mediaSession.enableControls();

  expect(MediaControl.enableMediaControls).toHaveBeenCalledTimes(2);
});

test('sends the metadata with its duration in seconds', async () => {
  await createMediaSession().setMetadata({ ...METADATA, artworkUri: 'file:///cover.jpg' });

  expect(MediaControl.updateMetadata).toHaveBeenCalledWith({
    title: 'Last Ferry Home',
    artist: 'Nagi Shirosawa',
    album: 'Harbour Lights',
    duration: 248.5,
    artwork: { uri: 'file:///cover.jpg' },
  });
});

test('sends no artwork object for a track without artwork', async () => {
  await createMediaSession().setMetadata(METADATA);

  expect(MediaControl.updateMetadata.mock.lastCall[0].artwork).toBeUndefined();
});

test.each([
  [true, [PlaybackState.PLAYING, 12.5, 0.75]],
  [false, [PlaybackState.PAUSED, 12.5, 0]],
])(
  'sends the state, position and rate when isPlaying is %s',
  async (isPlaying, expectedArguments) => {
    await createMediaSession().setPlaybackState({ isPlaying, positionMs: 12_500, rate: 0.75 });

    expect(MediaControl.updatePlaybackState).toHaveBeenCalledWith(...expectedArguments);
  },
);

test.each([
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'pause'],
  ['nextTrack', 'next'],
  ['previousTrack', 'previous'],
])('translates the command %s to %s', (command, type) => {
  expect(collectCommands({ command })).toEqual([{ type }]);
});

test('translates a seek position to milliseconds', () => {
  expect(collectCommands({ command: 'seek', data: { position: 61.25 } })).toEqual([
    { type: 'seek', positionMs: 61_250 },
  ]);
});

test('ignores a command that the app does not offer', () => {
  expect(collectCommands({ command: 'setRating' })).toEqual([]);
});
