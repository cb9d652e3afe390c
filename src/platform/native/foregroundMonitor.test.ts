import { AppState } from 'react-native';

import { foregroundMonitor } from './foregroundMonitor';

function changeAppState(appState) {
  AppState.currentState = appState;
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(appState);
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('translates the app state "%s" to isForeground %s', (appState, expected) => {
  AppState.currentState = appState;

  expect(foregroundMonitor.isForeground()).toBe(expected);
});

test('emits once on leaving the foreground and once on returning', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  foregroundMonitor.subscribe(listener);

  changeAppState('inactive');
  changeAppState('background');
  changeAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
