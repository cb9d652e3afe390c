import { listDownloadedTrackIds } from '@test/downloads';
import { buildCarryOverProduct, buildProduct } from '@test/factories';
import { pressButton, pressElement, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const LIMIT_MESSAGE = 'This service is already used on 2 phones';

function renderCarryOver(options = {}) {
  return renderApp({
    route: 'CarryOver',
    isSignedIn: true,
    products: [buildCarryOverProduct()],
    registeredDeviceIds: ['old-phone'],
    ...options,
  });
}

function renderAtLimit() {
  return renderCarryOver({ registeredDeviceIds: ['old-phone', 'work-phone'] });
}

async function registerPhone() {
  await pressButton('Register this phone');
  await pressButton('Register');
}

test('asks a guest to sign in', async () => {
  await renderCarryOver({ isSignedIn: false });

  expect(screen.getByText('Sign in to bring your old songs')).toBeOnTheScreen();
});

test('lists an eligible purchase with its month', async () => {
  await renderCarryOver();

  expect(screen.getByText('Bought Jun 2007')).toBeOnTheScreen();
});

test('says when no purchase is eligible', async () => {
  await renderCarryOver({ products: [buildProduct()] });

  expect(screen.getByText('No purchases to carry over')).toBeOnTheScreen();
});

test.each(['Register this phone', 'Call Me After Nine'])(
  'asks for a confirmation, and uses no slot yet, on a tap on "%s"',
  async (text) => {
    const { server } = await renderCarryOver();

    await pressElement(screen.getByText(text));

    expect(screen.getByText(/This uses your last free slot/)).toBeOnTheScreen();
    expect(server.data.registeredDeviceIds).toEqual(['old-phone']);
  },
);

test('shows this phone in a slot once it is registered', async () => {
  await renderCarryOver();

  await registerPhone();

  expect(screen.getByText('2/2')).toBeOnTheScreen();
  expect(screen.getByText('This phone')).toBeOnTheScreen();
  expect(screen.queryByText('Register this phone')).toBeNull();
});

test('downloads a purchase once this phone is registered', async () => {
  const app = await renderCarryOver();
  await registerPhone();

  await pressButton('Download Call Me After Nine');

  expect(listDownloadedTrackIds(app)).toEqual(['product-1-1']);
});

test('gives the limit message at once, without a request, at 2/2', async () => {
  const { server } = await renderAtLimit();

  await pressButton('Register this phone');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(server.requestLog).not.toContain('POST /carryover/register');
});

test("links the limit message to the store's help", async () => {
  const { platform } = await renderAtLimit();
  await pressButton('Register this phone');

  await pressButton('Help');

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/help/carry-over');
});

test('gives the limit message when another phone has just taken the last slot', async () => {
  const { server } = await renderCarryOver();
  server.data.registeredDeviceIds.push('work-phone');

  await registerPhone();

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('reports a registration that fails', async () => {
  await renderCarryOver({ connectionType: 'offline' });

  await registerPhone();

  expect(screen.getByText("Couldn't register this phone, try again")).toBeOnTheScreen();
});
