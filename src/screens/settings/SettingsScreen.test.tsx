import { ScrollView } from 'react-native';

import { buildProduct } from '@test/factories';
import { pressButton, pressElement, renderApp } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

function renderSettings(options = {}) {
  return renderApp({ route: 'Settings', ...options });
}

test("shows the member's id and club membership", async () => {
  await renderSettings({ isSignedIn: true });

  expect(screen.getByText('Member ID member-1')).toBeOnTheScreen();
  expect(screen.getByText('Club member')).toBeOnTheScreen();
});

test('offers a guest sign-in instead of sign-out', async () => {
  await renderSettings();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test.each([
  ['Sign out', false],
  ['Cancel', true],
])('after "%s" in the sign-out confirmation, being signed in is %s', async (name, expected) => {
  const { authStore } = await renderSettings({ isSignedIn: true });
  await pressButton('Sign out');

  await pressElement(within(screen.getByLabelText('Sign out?')).getByRole('button', { name }));

  expect(authStore.getState().member !== undefined).toBe(expected);
});

test.each([
  [/Download quality/, 'preferHiRes'],
  [/Download over Wi-Fi only/, 'wifiOnly'],
])('turns %s off from its default', async (name, settingName) => {
  const { settingsStore } = await renderSettings();

  await pressElement(screen.getByRole('switch', { name, checked: true }));

  expect(settingsStore.getState()[settingName]).toBe(false);
});

test('disables "Delete all downloads" while there is none', async () => {
  await renderSettings({ isSignedIn: true });

  expect(screen.getByRole('button', { name: 'Delete all downloads' })).toBeDisabled();
});

test('shows the storage that downloads use', async () => {
  await renderSettings({
    isSignedIn: true,
    products: [buildProduct({ id: 'single' })],
    arrange: ({ downloadService }) => downloadService.downloadProduct('single'),
  });

  expect(screen.getByRole('button', { name: /Storage used/ })).toHaveTextContent(/1 MB/);
});

test('changes the appearance', async () => {
  const { settingsStore } = await renderSettings();
  await pressButton(/Appearance/);

  await pressElement(screen.getByRole('radio', { name: 'Dark' }));

  expect(settingsStore.getState().appearance).toBe('dark');
});

test('changes the lyrics text size in steps of 2', async () => {
  const { settingsStore } = await renderSettings();
  await pressButton(/Lyrics text size/);

  await pressButton('Increase text size');

  expect(settingsStore.getState().lyricFontSize).toBe(26);
});

test('scrolls to the top when its tab is pressed again', async () => {
  await renderSettings();

  await pressElement(screen.getByRole('tab', { name: 'Settings' }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Otodana 1.2.3')).toBeOnTheScreen();
});

test('opens the font licence', async () => {
  await renderSettings();

  await pressButton('Font licence');

  expect(screen.getByText(/^Copyright 2022 The Figtree Project Authors/)).toBeOnTheScreen();
});
