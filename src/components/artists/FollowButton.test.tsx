import { screen } from '@testing-library/react-native';

import { buildArtist } from '@test/factories';
import { pressButton, renderApp } from '@test/renderApp';

test('returns a guest to the artist, now followed, after signing in', async () => {
  await renderApp({
    route: 'Artist',
    params: { artistName: 'Nagi Shirosawa', artistId: 'artist-1' },
    artists: [buildArtist()],
  });

  await pressButton('Follow');
  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
});
