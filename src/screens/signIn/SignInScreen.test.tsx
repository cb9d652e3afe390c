import { screen } from '@testing-library/react-native';

import { buildArtist } from '@test/factories';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';

const BROWSER_HINT = 'Sign-in opens the store website in your browser.';

test('closes after a successful sign-in', async () => {
  await renderApp({ route: 'SignIn' });

  await pressButton('Sign in');

  expect(screen.queryByText(BROWSER_HINT)).toBeNull();
});

test('stays open with a message when the sign-in fails', async () => {
  const { server } = await renderApp({ route: 'SignIn' });
  server.setResponseMode('refusing');

  await pressButton('Sign in');

  expect(screen.getByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('marks the button busy while the browser is open', async () => {
  const { platform } = await renderApp({ route: 'SignIn' });
  platform.authBrowser.openSession.mockReturnValue(new Promise(() => {}));

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('opens the account page of the store website', async () => {
  const { platform } = await renderApp({ route: 'SignIn' });

  await pressButton('Manage account');

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/account');
});

test('follows the artist that a guest chose before signing in', async () => {
  const { server } = await renderApp({
    route: 'SignIn',
    params: { followArtistId: 'artist-1' },
    artists: [buildArtist({ id: 'artist-1' })],
  });

  await pressButton('Sign in');

  expect(server.data.artists[0].followed).toBe(true);
});

test('opens when the server refuses the refresh token', async () => {
  const { server, purchasesService } = await renderApp({ isSignedIn: true });
  server.setResponseMode('refusing');

  await actAndFlush(purchasesService.refresh);

  expect(screen.getByText(BROWSER_HINT)).toBeOnTheScreen();
});
