import { renderHook } from '@testing-library/react-native';

import { ScreenVisibilityContext } from './ScreenVisibilityContext';
import { useOscillation } from './useOscillation';

function getHalfwayProgress({ isScreenVisible }) {
  jest.useFakeTimers();
  const { result } = renderHook(() => useOscillation(1_000), {
    wrapper: (props) => <ScreenVisibilityContext value={isScreenVisible} {...props} />,
  });
  jest.advanceTimersByTime(500);
  return result.current.get();
}

test('runs on a visible screen', () => {
  expect(getHalfwayProgress({ isScreenVisible: true })).toBeGreaterThan(0);
});

test('does not run on a covered screen', () => {
  expect(getHalfwayProgress({ isScreenVisible: false })).toBe(0);
});
