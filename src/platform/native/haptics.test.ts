import { Platform } from 'react-native';

import { haptics } from './haptics';

const mockPlayFeedback = jest.fn();

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: (style) => mockPlayFeedback(`impact ${style}`),
  notificationAsync: (type) => mockPlayFeedback(`notification ${type}`),
  performAndroidHapticsAsync: (type) => mockPlayFeedback(type),
}));

test.each([
  ['light', { ios: 'impact light', android: 'context-click' }],
  ['medium', { ios: 'impact medium', android: 'long-press' }],
  ['success', { ios: 'notification success', android: 'virtual-key' }],
])("plays the platform's feedback for the effect %s", (effect, expectedByPlatform) => {
  haptics.trigger(effect);

  expect(mockPlayFeedback).toHaveBeenLastCalledWith(Platform.select(expectedByPlatform));
});
