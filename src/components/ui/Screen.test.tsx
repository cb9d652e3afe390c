import { buildProduct } from '@test/factories';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';
import { renderPlayer } from '@test/renderPlayer';

const OFFLINE_MESSAGE = 'Offline — showing saved list';
const PURCHASES_OPTIONS = { route: 'Purchases', isSignedIn: true, products: [buildProduct()] };

function disconnectNetwork(platform) {
  return actAndFlush(() => platform.networkMonitor.setConnectionType('offline'));
}

test('a visible screen announces its banner', async () => {
  const { platform } = await renderApp(PURCHASES_OPTIONS);

  await disconnectNetwork(platform);

  expect(platform.announceToScreenReader).toHaveBeenCalledWith(OFFLINE_MESSAGE);
});

test('a screen below another screen does not announce its banner', async () => {
  const { platform } = await renderApp(PURCHASES_OPTIONS);
  await pressButton('Downloads');

  await disconnectNetwork(platform);

  expect(platform.announceToScreenReader).not.toHaveBeenCalledWith(OFFLINE_MESSAGE);
});

test('a screen below the player does not announce its banner', async () => {
  const { platform } = await renderPlayer(PURCHASES_OPTIONS);

  await disconnectNetwork(platform);

  expect(platform.announceToScreenReader).not.toHaveBeenCalledWith(OFFLINE_MESSAGE);
});
