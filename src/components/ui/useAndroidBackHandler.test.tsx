import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useAndroidBackHandler } from './useAndroidBackHandler';

const EXPECTED_CALL_COUNT = Platform.OS === 'android' ? 1 : 0;

function mountHandler(onBack = jest.fn()) {
  return { onBack, ...renderHook(useAndroidBackHandler, { initialProps: onBack }) };
}

function pressBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

test('calls the handler mounted last, even after an earlier one renders again', () => {
  const lowerHandler = mountHandler();
  const upperHandler = mountHandler();
  lowerHandler.rerender(jest.fn());

  pressBack();

  expect(upperHandler.onBack).toHaveBeenCalledTimes(EXPECTED_CALL_COUNT);
});

test('does not propagate Back to an earlier handler', () => {
  const lowerHandler = mountHandler();
  mountHandler();

  pressBack();

  expect(lowerHandler.onBack).not.toHaveBeenCalled();
});

test('calls the earlier handler once the last one unmounts', () => {
  const lowerHandler = mountHandler();
  mountHandler().unmount();

  pressBack();

  expect(lowerHandler.onBack).toHaveBeenCalledTimes(EXPECTED_CALL_COUNT);
});
