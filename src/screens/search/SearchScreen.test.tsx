import { Keyboard } from 'react-native';

import { selectCurrentTrackId } from '@/stores/queueStore';
import { lightColors } from '@/theme/colors';
import { buildAudioItem, buildProduct } from '@test/factories';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';
import { setWindowSize } from '@test/renderPlayer';
import { fireEvent, screen } from '@testing-library/react-native';

function typeQuery(query) {
  return actAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

async function renderSearch(query, options = {}) {
  const app = await renderApp({ route: 'Search', audioItems: [buildAudioItem()], ...options });
  await typeQuery(query);
  return app;
}

beforeEach(() => setWindowSize('phone'));

test('plays a song that was found offline', async () => {
  const { queueStore } = await renderSearch('sky mile', { connectionType: 'offline' });

  await pressButton(/^Another Mile of Sky/);

  expect(selectCurrentTrackId(queueStore.getState())).toBe('device:1');
});

test('dismisses the keyboard when a result is opened', async () => {
  await renderSearch('mile');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/^Another Mile of Sky/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('shows the match in the accent color', async () => {
  await renderSearch('ＭＩＬＥ');

  expect(screen.getByText('Mile')).toHaveStyle({ color: lightColors.accentContent });
});

test('opens the album of a purchase that is not downloaded', async () => {
  await renderSearch('504', { isSignedIn: true, products: [buildProduct()] });

  await pressButton(/^Room 504.*Not downloaded/);

  expect(screen.getByRole('heading', { name: 'Room 504' })).toBeOnTheScreen();
});

test('keeps the query when the phone rotates', async () => {
  await renderSearch('detour');

  await actAndFlush(() => setWindowSize('phoneLandscape'));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('detour');
});

test('shortens the placeholder with large text', async () => {
  setWindowSize('phone', { fontScale: 2 });

  await renderSearch('');

  expect(screen.getByPlaceholderText('Songs, artists')).toBeOnTheScreen();
});

test('finds a playlist', async () => {
  await renderSearch('どらいぶ', {
    arrange: (app) => app.playlistStore.getState().createPlaylist('ドライブ'),
  });

  expect(screen.getByRole('button', { name: /ドライブ/ })).toBeOnTheScreen();
});

test('a chip limits the results to its category', async () => {
  await renderSearch('terraces');

  await pressElement(screen.getByRole('tab', { name: 'Artists' }));

  expect(screen.getAllByRole('button', { name: /Terraces/ })).toHaveLength(1);
});

test('See all lists the songs beyond the preview', async () => {
  const audioItems = [...'123456'].map((id) => buildAudioItem({ id }));
  await renderSearch('terraces', { audioItems });

  await pressButton('See all');

  expect(screen.getAllByRole('button', { name: /^Another Mile of Sky/ })).toHaveLength(6);
});

test('offers the store search when nothing matches', async () => {
  const { platform } = await renderSearch('rock & roll');

  await pressButton('Open store website');

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/?query=rock+%26+roll');
});

test('remembers a query whose result was opened', async () => {
  await renderSearch('mile');
  await pressButton(/^Another Mile of Sky/);

  await pressButton('Clear search');

  expect(screen.getByRole('button', { name: 'mile' })).toBeOnTheScreen();
});

describe('with a recent search', () => {
  const options = { arrange: (app) => app.searchStore.getState().addRecentQuery('mile') };

  test('pressing it repeats the search', async () => {
    await renderSearch('', options);

    await pressButton('mile');

    expect(screen.getByRole('button', { name: /^Another Mile of Sky/ })).toBeOnTheScreen();
  });

  test.each(['Clear', 'Remove mile from recent searches'])(
    '"%s" forgets it',
    async (buttonName) => {
      await renderSearch('', options);

      await pressButton(buttonName);

      expect(screen.getByRole('heading', { name: 'Search your music' })).toBeOnTheScreen();
    },
  );
});
