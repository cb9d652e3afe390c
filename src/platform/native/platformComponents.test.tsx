import FastImage from '@d11/react-native-fast-image';
import { render, screen } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';

import { platformComponents } from './platformComponents';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

const { CachedImage, Gradient } = platformComponents;
const COVER_URL = 'https://api.example.com/images/cover.jpg';

test('draws a gradient with the given colors and locations', () => {
  render(<Gradient colors={['#0D7A42', '#0B0F0D']} locations={[0, 0.55]} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    colors: ['#0D7A42', '#0B0F0D'],
    locations: [0, 0.55],
  });
});

test('covers the bounds with the image at the URI', () => {
  render(<CachedImage uri={COVER_URL} />);

  expect(screen.UNSAFE_getByType(FastImage).props).toMatchObject({
    source: { uri: COVER_URL },
    resizeMode: 'cover',
  });
});

test('reports an image that fails to load', () => {
  const onError = jest.fn();
  render(<CachedImage uri={COVER_URL} onError={onError} />);

  screen.UNSAFE_getByType(FastImage).props.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});
