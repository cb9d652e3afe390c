import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { motion } from '@/theme/effects';

import { SheetContainer } from './SheetContainer';
import { SheetPhaseContext } from './SheetPhaseProvider';

// The library reads the system setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const FADE_DURATION_MS = motion.durationsMs.reducedMotionFade;

function Container({ phase }) {
  return (
    <SheetPhaseContext value={phase}>
      <SheetContainer />
    </SheetPhaseContext>
  );
}

function advanceTimers(elapsedMs: number) {
  act(() => jest.advanceTimersByTime(elapsedMs));
}

function getOpacity() {
  return getAnimatedStyle(screen.root).opacity;
}

describe('with reduced motion', () => {
  beforeEach(() => jest.useFakeTimers());

  test('fades in while the sheet opens', () => {
    render(<Container phase="opening" />);

    advanceTimers(FADE_DURATION_MS / 2);

    expect(getOpacity()).toBeGreaterThan(0);
    expect(getOpacity()).toBeLessThan(1);
  });

  test('fades out while the sheet closes', () => {
    render(<Container phase="open" />);
    advanceTimers(FADE_DURATION_MS * 2);

    screen.rerender(<Container phase="closing" />);
    advanceTimers(FADE_DURATION_MS / 2);

    expect(getOpacity()).toBeGreaterThan(0);
    expect(getOpacity()).toBeLessThan(1);
  });
});
