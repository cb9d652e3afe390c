import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes an item that stays readable on a locked phone and on this device only', async () => {
  await secureStore.setItem('deviceKey', 'secret');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('deviceKey', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('reads an item by its key', async () => {
  expect(await secureStore.getItem('deviceKey')).toBe('value of deviceKey');
});

test('removes an item by its key', async () => {
  await secureStore.removeItem('deviceKey');

  expect(ExpoSecureStore.deleteItemAsync).toHaveBeenCalledWith('deviceKey', expect.anything());
});
