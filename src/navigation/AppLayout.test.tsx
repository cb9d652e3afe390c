import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { actAndFlush, pressElement } from '@test/renderApp';
import { renderPlayer } from '@test/renderPlayer';

function renderShell(options = {}) {
  return renderPlayer({ playerView: 'closed', ...options });
}

function listShellParts() {
  const sidebar = screen.queryByText('Otodana');
  const elementsByPart = {
    sidebar,
    navigationBar: !sidebar && screen.queryByRole('tab', { name: 'Home' }),
    miniPlayer: screen.queryByRole('button', { name: /^Now playing/ }),
    playerPane: screen.queryByLabelText('Player'),
  };
  return Object.keys(elementsByPart).filter((part) => elementsByPart[part]);
}

function emitKeyboardEvent(eventName: string) {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  return actAndFlush(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test.each([
  ['Home', 'phone', ['navigationBar', 'miniPlayer']],
  ['Home', 'phoneLandscape', ['navigationBar', 'miniPlayer']],
  ['Downloads', 'phone', ['miniPlayer']],
  ['SignIn', 'phone', []],
  ['Home', 'tablet', ['sidebar', 'miniPlayer']],
  ['Downloads', 'tabletLandscape', ['sidebar', 'playerPane']],
])('%s in a %s window has %j', async (route, windowSize, expectedParts) => {
  await renderShell({ route, windowSize });

  expect(listShellParts()).toEqual(expectedParts);
});

test('hides the bottom bars while the keyboard is open', async () => {
  await renderShell({ route: 'Search' });

  await emitKeyboardEvent('keyboardDidShow');
  expect(listShellParts()).toEqual([]);

  await emitKeyboardEvent('keyboardDidHide');
  expect(listShellParts()).toEqual(['navigationBar', 'miniPlayer']);
});

test('keeps the navigation rail while the keyboard is open', async () => {
  await renderShell({ route: 'Search', windowSize: 'phoneLandscape' });

  await emitKeyboardEvent('keyboardDidShow');
  const shellParts = listShellParts();
  await emitKeyboardEvent('keyboardDidHide');

  expect(shellParts).toEqual(['navigationBar']);
});

test('hides the screens from screen readers while the player is open', async () => {
  await renderShell({ playerView: 'cover' });

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('a sidebar tab closes the pushed screen', async () => {
  await renderShell({ route: 'Downloads', windowSize: 'tablet' });

  await pressElement(screen.getByRole('tab', { name: 'Search' }));

  expect(screen.queryByText('Nothing downloaded yet', { includeHiddenElements: true })).toBeNull();
});
