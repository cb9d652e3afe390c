import { Paths } from 'expo-file-system';
import * as KeepAwake from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';

import { createNativeAdapters } from './createNativeAdapters';
import { deviceMediaModule } from './deviceMediaModule';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('axios', () => ({ getAdapter: (name) => `${name} adapter` }));
jest.mock('expo-application', () => ({
  getAndroidId: () => 'android-id',
  nativeApplicationVersion: '1.2.3',
}));
jest.mock('expo-keep-awake');
jest.mock('./createFileDownloader');
jest.mock('./createMediaSession', () => ({ createMediaSession: jest.fn() }));
jest.mock('./createNetworkMonitor', () => ({ createNetworkMonitor: jest.fn() }));
jest.mock('./deviceLibrary', () => ({}));
jest.mock('./deviceMediaModule', () => ({ deviceMediaModule: { waitWithWakeLock: jest.fn() } }));
jest.mock('./getBaseUrls');

test('has a system device id on Android only', () => {
  expect(createNativeAdapters().systemDeviceId).toBe(
    Platform.select({ android: 'android-id', ios: undefined }),
  );
});

test('has a native background timer on Android only', async () => {
  await createNativeAdapters().backgroundTimer?.waitFor(1_000);

  expect(deviceMediaModule.waitWithWakeLock.mock.calls).toEqual(
    Platform.select({ android: [[1_000]], ios: [] }),
  );
});

test("reports the native project's version", () => {
  expect(createNativeAdapters().appVersion).toBe('1.2.3');
});

test('sends HTTP requests through XMLHttpRequest', () => {
  expect(createNativeAdapters().httpAdapter).toBe('xhr adapter');
});

test.each([
  ['documentStorage', Paths.document.uri],
  ['cacheStorage', Paths.cache.uri],
])('roots %s at %s', (adapterName, rootUri) => {
  expect(createNativeAdapters()[adapterName].getUri('cover.jpg')).toBe(`${rootUri}cover.jpg`);
});

test.each([
  [true, 'activateKeepAwakeAsync'],
  [false, 'deactivateKeepAwake'],
])('setKeepScreenAwake(%s) calls %s', async (isEnabled, functionName) => {
  await createNativeAdapters().setKeepScreenAwake(isEnabled);

  expect(KeepAwake[functionName]).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('setAppearance(%s) sets the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeAdapters().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
