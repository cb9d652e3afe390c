import { getPlayOrder } from '@/core/queue/queue';
import { selectCurrentTrackId } from '@/stores/queueStore';
import { downloadProduct } from '@test/downloads';
import { buildAudioItem, buildProduct } from '@test/factories';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';
import { setWindowSize } from '@test/renderPlayer';
import { fireEvent, screen } from '@testing-library/react-native';

const REFUSAL_MESSAGE = 'Allow music access to see your other tracks';
const MEMBER_WITH_DOWNLOAD = {
  isSignedIn: true,
  products: [buildProduct()],
  arrange: downloadProduct,
};

function renderLibrary(options = {}) {
  const audioItems = [
    buildAudioItem({ id: '1', title: 'Motel Postcards', addedAt: 2 }),
    buildAudioItem({ id: '2', title: 'Detour Signs', addedAt: 1 }),
  ];
  return renderApp({ route: 'Library', audioItems, ...options });
}

function getListedTitles() {
  return screen.getAllByText(/Motel Postcards|Detour Signs/).map((text) => text.props.children);
}

beforeEach(() => setWindowSize('phone'));

test('names the source of each song', async () => {
  await renderLibrary(MEMBER_WITH_DOWNLOAD);

  expect(screen.getByLabelText('Room 504, Nagi Shirosawa, Store')).toBeOnTheScreen();
  expect(screen.getByLabelText('Detour Signs, The Paper Terraces, This phone')).toBeOnTheScreen();
});

test('plays the list from the pressed song', async () => {
  const { queueStore } = await renderLibrary();

  await pressButton(/^Motel Postcards/);

  expect(selectCurrentTrackId(queueStore.getState())).toBe('device:1');
  expect(getPlayOrder(queueStore.getState().queue)).toMatchObject([
    { trackId: 'device:2' },
    { trackId: 'device:1' },
  ]);
});

test('sorts by the chosen order', async () => {
  await renderLibrary();

  await pressButton('Sort');
  await pressElement(screen.getByRole('radio', { name: 'Date added' }));

  expect(getListedTitles()).toEqual(['Motel Postcards', 'Detour Signs']);
});

test.each([
  ['Albums', 'Long Way Round, The Paper Terraces, This phone', 'Long Way Round'],
  ['Artists', 'The Paper Terraces, 2 songs, This phone', 'The Paper Terraces'],
])('an item of the %s tab opens its screen', async (tabName, itemLabel, expectedHeading) => {
  await renderLibrary();

  await pressElement(screen.getByRole('tab', { name: tabName }));
  await pressButton(itemLabel);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('keeps the selected tab when the phone rotates', async () => {
  await renderLibrary();
  await pressElement(screen.getByRole('tab', { name: 'Albums' }));

  await actAndFlush(() => setWindowSize('phoneLandscape'));

  expect(screen.getByRole('tab', { name: 'Albums' })).toBeSelected();
});

test('a locked song opens the sign-in', async () => {
  const { sessionService } = await renderLibrary(MEMBER_WITH_DOWNLOAD);
  await actAndFlush(sessionService.signOut);

  await pressButton(/^Room 504.*Sign in to play/);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the track menu adds a song to the queue', async () => {
  const { queueStore } = await renderLibrary();

  await pressButton('More options for Detour Signs');
  await pressButton('Add to queue');

  expect(getPlayOrder(queueStore.getState().queue)).toMatchObject([{ trackId: 'device:2' }]);
});

test('the track menu leads to the playlist choice', async () => {
  await renderLibrary();

  await pressButton('More options for Detour Signs');
  await pressButton('Add to playlist');

  expect(screen.getByText('New playlist')).toBeOnTheScreen();
});

async function renderLetterIndex() {
  const audioItems = Array.from({ length: 30 }, (_, index) =>
    buildAudioItem({ id: String(index), title: index === 0 ? 'サクラ' : `Amber ${index}` }),
  );
  await renderLibrary({ audioItems });
  return screen.getByRole('adjustable', { name: 'Letter index' });
}

test('the letter index is as wide as a touch target', async () => {
  const letterIndex = await renderLetterIndex();

  expect(letterIndex).toHaveStyle({ width: 44 });
});

test('a screen reader steps through the letter index', async () => {
  const letterIndex = await renderLetterIndex();

  await actAndFlush(() =>
    fireEvent(letterIndex, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(letterIndex).toHaveAccessibilityValue({ text: 'さ' });
});

test('lists the device songs after the user allows access', async () => {
  await renderLibrary({ musicPermission: 'undetermined' });

  await pressButton('Allow music access');

  expect(getListedTitles()).toEqual(['Detour Signs', 'Motel Postcards']);
});

test.each(['denied', 'blocked'])(
  'opens the settings while access is %s',
  async (musicPermission) => {
    const { platform } = await renderLibrary({ musicPermission });

    await pressButton('Settings');

    expect(screen.getByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
    expect(platform.deviceLibrary.openPermissionSettings).toHaveBeenCalled();
  },
);

test('can ask again after a denial', async () => {
  await renderLibrary({ musicPermission: 'denied' });

  await pressButton('Ask again');

  expect(screen.queryByText(REFUSAL_MESSAGE)).toBeNull();
});

test('retries a failed query', async () => {
  const { platform } = await renderLibrary({ musicPermission: 'undetermined' });
  platform.deviceLibrary.queryAudioItems.mockRejectedValueOnce(new Error('No cursor'));
  await pressButton('Allow music access');

  await pressButton('Try again');

  expect(screen.getByText('Detour Signs')).toBeOnTheScreen();
});

test('an empty library leads to Purchases', async () => {
  await renderLibrary({ audioItems: [] });

  await pressButton('Go to Purchases');

  expect(screen.getByRole('heading', { name: 'Purchases' })).toBeOnTheScreen();
});
