import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';

import { DEFAULT_MENU_LAYOUT, TILE_KEYS } from '@/core/menu/menuLayout';
import { selectTransfersByTaskId } from '@/stores/transferStore';
import { downloadProduct } from '@test/downloads';
import { buildAudioItem, buildNewsItem, buildProduct } from '@test/factories';
import { listButtonLabels } from '@test/listButtonLabels';
import { listRenderRoots } from '@test/listRenderRoots';
import { buildDailyNews, buildFollowerOptions } from '@test/news';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';

const TILE_NAME = /^(Purchases|Library|Playlists|Artist News|Carry-over|Settings),/;
const ONLY_LIBRARY_LAYOUT = TILE_KEYS.map((key) => ({ key, visible: key === 'library' }));
const DEVICE_MUSIC = {
  musicPermission: 'granted',
  audioItems: [
    buildAudioItem({ id: '1' }),
    buildAudioItem({ id: '2' }),
    buildAudioItem({ id: '3', albumTitle: 'Glasshouse' }),
  ],
};

function listTileTitles() {
  return listButtonLabels(TILE_NAME).map((label) => label.split(',')[0]);
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

function playDeviceMusic({ playHistoryStore }) {
  DEVICE_MUSIC.audioItems.forEach(({ id }, index) =>
    playHistoryStore.getState().recordPlay(`device:${id}`, index),
  );
}

function renderWithStalledDownload() {
  return renderApp({
    isSignedIn: true,
    products: [buildProduct()],
    arrange(app) {
      app.platform.fileDownloader.setBodyMode('stalled');
      return downloadProduct(app);
    },
  });
}

function renderEditor(layout = DEFAULT_MENU_LAYOUT) {
  return renderApp({
    params: { isEditing: true },
    arrange: ({ menuStore }) => menuStore.getState().setLayout(layout),
  });
}

describe('the tiles', () => {
  test('invite a guest to start', async () => {
    await renderApp();

    expect(listButtonLabels(TILE_NAME)).toEqual([
      'Purchases, Sign in to download',
      'Library, Add music on this phone',
      'Playlists, Make your first playlist',
      'Artist News, Sign in to follow artists',
      'Carry-over, Bring your old songs',
      'Settings, Hi-Res · Wi-Fi only',
    ]);
  });

  test("summarise a member's data", async () => {
    await renderApp({
      ...buildFollowerOptions(buildDailyNews(10)),
      ...DEVICE_MUSIC,
      products: [buildProduct()],
      registeredDeviceIds: ['previous-phone'],
      arrange: ({ playlistStore }) => playlistStore.getState().createPlaylist('Drive'),
    });

    expect(listButtonLabels(TILE_NAME)).toEqual([
      'Purchases, 1 ready to download',
      'Library, 3 songs',
      'Playlists, Drive',
      'Artist News, 7 new this week',
      'Carry-over, 1 of 2 phones used',
      'Settings, Hi-Res · Wi-Fi only',
    ]);
  });

  test.each(['Purchases', 'Library', 'Playlists', 'Artist News', 'Carry-over', 'Settings'])(
    'open %s',
    async (title) => {
      await renderApp();

      await pressButton(new RegExp(`^${title},`));

      expect(queryHeading(title)).toBeOnTheScreen();
    },
  );

  test('count a running download', async () => {
    await renderWithStalledDownload();

    expect(screen.getByText('Downloading 1')).toBeOnTheScreen();
  });

  test('do not render on download progress', async () => {
    const { transferStore } = await renderWithStalledDownload();
    const [taskId] = selectTransfersByTaskId(transferStore.getState()).keys();

    const renderRoots = await listRenderRoots(() =>
      transferStore.getState().setProgress(taskId, { receivedBytes: 2_000, updatedAt: Date.now() }),
    );

    expect(renderRoots).toEqual([]);
  });
});

test('the greeting and date follow the clock on returning to the foreground', async () => {
  const { platform } = await renderApp({ isSignedIn: true });
  await actAndFlush(() => platform.foregroundMonitor.setForeground(false));
  jest.setSystemTime(new Date(2027, 0, 9, 19));

  await actAndFlush(() => platform.foregroundMonitor.setForeground(true));

  expect(queryHeading('Good evening')).toBeOnTheScreen();
  expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
});

describe("a guest's first run", () => {
  test('asks for music access', async () => {
    await renderApp({ ...DEVICE_MUSIC, musicPermission: 'undetermined' });

    await pressButton('Allow music access');

    expect(screen.getByText('3 songs')).toBeOnTheScreen();
  });

  test.each([
    ['a sign-in', (app) => app.signInService.signIn()],
    ['a play', playDeviceMusic],
  ])('ends with %s', async (_name, endFirstRun) => {
    const app = await renderApp(DEVICE_MUSIC);
    expect(queryHeading('Welcome')).toBeOnTheScreen();

    await actAndFlush(() => endFirstRun(app));

    expect(queryHeading('Good morning')).toBeOnTheScreen();
    expect(queryHeading('All your music, one shelf')).toBeNull();
  });
});

describe('the carousels', () => {
  test('offer the downloadable purchases to a member who has played nothing', async () => {
    const products = [
      buildProduct({ id: 'single', title: 'Room 504' }),
      buildProduct({ id: 'ringtone', title: 'Yuzu Season', type: 'shortRingtoneSong' }),
    ];

    await renderApp({ isSignedIn: true, products });

    expect(listButtonLabels(/, Nagi Shirosawa$/)).toEqual(['Room 504, Nagi Shirosawa']);
  });

  test('are hidden when empty', async () => {
    await renderApp({ isSignedIn: true });

    expect(queryHeading(/Recently played|New from artists/)).toBeNull();
  });

  test('list each played album once, most recent first', async () => {
    await renderApp({ ...DEVICE_MUSIC, arrange: playDeviceMusic });

    expect(listButtonLabels(/The Paper Terraces/)).toEqual([
      'Glasshouse, The Paper Terraces',
      'Long Way Round, The Paper Terraces',
    ]);
  });

  test('open a played album', async () => {
    await renderApp({ ...DEVICE_MUSIC, arrange: playDeviceMusic });

    await pressButton(/^Glasshouse/);

    expect(screen.getByRole('button', { name: 'Play all' })).toBeOnTheScreen();
  });

  test('open a news item', async () => {
    await renderApp(buildFollowerOptions([buildNewsItem({ body: 'Out now in Hi-Res.' })]));

    await pressButton(/^New release, Room 504/);

    expect(screen.getByText('Out now in Hi-Res.')).toBeOnTheScreen();
  });
});

describe('edit mode', () => {
  beforeAll(() => {
    // The test renderer has no native view tags, and the grid's auto-scroll warns without one.
    jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  });

  test('hides a tile', async () => {
    await renderEditor();

    await pressButton('Hide Artist News');
    await pressButton('Done');

    expect(listTileTitles()).not.toContain('Artist News');
  });

  test('shows a hidden tile', async () => {
    await renderEditor(ONLY_LIBRARY_LAYOUT);

    await pressButton('Show Settings');
    await pressButton('Done');

    expect(listTileTitles()).toEqual(['Library', 'Settings']);
  });

  test('refuses to hide the last tile', async () => {
    await renderEditor(ONLY_LIBRARY_LAYOUT);

    await pressButton('Hide Library');

    expect(screen.getByText('Keep at least 1 tile')).toBeOnTheScreen();
  });

  test('moves a tile with a screen reader action', async () => {
    await renderEditor();

    fireEvent(screen.getByLabelText('Move Library'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await pressButton('Done');

    expect(listTileTitles().slice(0, 2)).toEqual(['Library', 'Purchases']);
  });

  test('resets the layout', async () => {
    const { menuStore } = await renderEditor(ONLY_LIBRARY_LAYOUT);

    await pressButton('Reset to default');

    expect(menuStore.getState().tiles).toEqual(DEFAULT_MENU_LAYOUT);
  });

  test('undoes a reset', async () => {
    const { menuStore } = await renderEditor(ONLY_LIBRARY_LAYOUT);
    await pressButton('Reset to default');

    await pressButton('Undo');

    expect(menuStore.getState().tiles).toEqual(ONLY_LIBRARY_LAYOUT);
  });

  test('ends on leaving Home', async () => {
    await renderEditor();

    await pressElement(screen.getByRole('tab', { name: 'Settings' }));
    await pressElement(screen.getByRole('tab', { name: 'Home' }));

    expect(queryHeading('Welcome')).toBeOnTheScreen();
  });

  test("ends on Android's Back", async () => {
    await renderEditor();

    await actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(queryHeading(Platform.OS === 'android' ? 'Welcome' : 'Edit menu')).toBeOnTheScreen();
  });

  test('opens from Settings', async () => {
    await renderApp({ route: 'Settings' });

    await pressButton('Edit menu');

    expect(queryHeading('Edit menu')).toBeOnTheScreen();
  });
});
