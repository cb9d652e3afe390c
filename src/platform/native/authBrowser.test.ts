import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { authBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZE_URL = 'https://api.example.com/auth/authorize';
const REDIRECT_URL = 'otodana://auth/callback?code=code-1&state=state-1';

test('resolves with the redirect URL of a completed session', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: REDIRECT_URL });

  expect(await authBrowser.openSession(AUTHORIZE_URL)).toBe(REDIRECT_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZE_URL,
    'otodana://auth/callback',
    expect.anything(),
  );
});

test.each(['cancel', 'dismiss'])('resolves with undefined for the result "%s"', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await authBrowser.openSession(AUTHORIZE_URL)).toBeUndefined();
});

test.each([
  [REDIRECT_URL, REDIRECT_URL],
  ['otodana://purchases', undefined],
  [null, undefined],
])('translates the launch URL %s to %s', async (launchUrl, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);

  expect(await authBrowser.getLaunchRedirectUrl()).toBe(expectedUrl);
});

test('emits only the links that are sign-in redirects', () => {
  const listener = jest.fn();
  authBrowser.subscribe(listener);
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({ url: 'otodana://purchases' });
  emitLink({ url: REDIRECT_URL });

  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});
