import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function buildConnectedState(type, isConnectionExpensive) {
  return {
    type,
    isConnected: true,
    isInternetReachable: false,
    details: { isConnectionExpensive },
  };
}

test.each([
  ['Wi-Fi', 'unmetered', buildConnectedState('wifi', false)],
  ['expensive Wi-Fi', 'metered', buildConnectedState('wifi', true)],
  ['unlimited cellular', 'metered', buildConnectedState('cellular', false)],
  ['no connection', 'offline', { type: 'none', isConnected: false, details: null }],
])('reports %s as %s', async (_description, expectedType, state) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await createNetworkMonitor().getConnectionType()).toBe(expectedType);
});

test('emits the connection type after a change', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(buildConnectedState('cellular', true));

  expect(listener).toHaveBeenCalledWith('metered');
});

test('disables the reachability requests', () => {
  createNetworkMonitor();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
