import { createDetailGradient, createNowPlayingGradient } from './gradients';
import { themes } from './themes';

test.each([undefined, null, 'purple'])('uses the brand green for the seedColor %s', (seedColor) => {
  expect(createNowPlayingGradient(seedColor)).toEqual(createNowPlayingGradient('#0D7A42'));
});

test.each(Object.values(themes))(
  'the $colorScheme detail gradient ends in screenBackground',
  (theme) => {
    expect(createDetailGradient('#C8489A', theme).colors.at(-1)).toBe(
      theme.colors.screenBackground,
    );
  },
);
