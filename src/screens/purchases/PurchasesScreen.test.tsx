import {
  buildAlbum,
  downloadProduct,
  listDownloadedTrackIds,
  listTransferStates,
  setBodyMode,
  updateSettings,
} from '@test/downloads';
import { buildCarryOverProduct, buildCatalogTracks, buildProduct } from '@test/factories';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';
import { setWindowSize } from '@test/renderPlayer';
import { fireEvent, screen, within } from '@testing-library/react-native';

const SINGLE = buildProduct();
const CLIP = buildProduct({ id: 'clip', type: 'videoClip', title: 'August Wires' });
const RINGTONE = buildProduct({ id: 'ringtone', type: 'shortRingtoneSong', title: 'Yuzu Season' });
const OLD_PURCHASE = buildCarryOverProduct({ id: 'old' });

function renderPurchases(options = {}) {
  return renderApp({ route: 'Purchases', isSignedIn: true, products: [SINGLE], ...options });
}

function pressRow(title) {
  return pressElement(screen.getByText(title));
}

async function chooseMenuItem(title, label) {
  await actAndFlush(() => void fireEvent(screen.getByText(title), 'longPress'));
  await pressButton(label);
}

beforeEach(() => setWindowSize('phone'));

describe('the list', () => {
  test('asks a guest to sign in', async () => {
    await renderPurchases({ isSignedIn: false });

    expect(screen.getByText('Sign in to see your purchases')).toBeOnTheScreen();
  });

  test('offers the store website when it is empty', async () => {
    const { platform } = await renderPurchases({ products: [] });

    await pressButton('Open store website');

    expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/');
  });

  test('wraps the artist and the type with large text', async () => {
    setWindowSize('phone', { fontScale: 2 });

    await renderPurchases();

    expect(screen.getByText('Nagi Shirosawa · Single')).toHaveProp('numberOfLines', 2);
  });

  test('gains a purchase on returning from the store website', async () => {
    const { platform, server } = await renderPurchases({ products: [] });
    await actAndFlush(() => platform.foregroundMonitor.setForeground(false));
    Object.assign(server.data, { products: [SINGLE], tracks: buildCatalogTracks(SINGLE) });

    await actAndFlush(() => platform.foregroundMonitor.setForeground(true));

    expect(screen.getByText('Room 504')).toBeOnTheScreen();
  });

  test('is the saved copy offline, with "Download all" disabled', async () => {
    await renderPurchases({ connectionType: 'offline' });

    expect(screen.getByText('Offline — showing saved list')).toBeOnTheScreen();
    expect(screen.getByText('Saved today at 9:41')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download all' })).toBeDisabled();
  });

  test.each([
    ['Not downloaded', 'August Wires', 'Room 504'],
    ['Hi-Res', 'Room 504', 'August Wires'],
    ['Video', 'August Wires', 'Room 504'],
  ])('filtered by %s shows %s and not %s', async (name, shownTitle, hiddenTitle) => {
    await renderPurchases({ products: [SINGLE, CLIP], arrange: downloadProduct });

    await pressElement(screen.getByRole('tab', { name }));

    expect(screen.getByText(shownTitle)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenTitle)).toBeNull();
  });
});

describe('a row', () => {
  test('downloads on a tap, and then shows the bit depth and sample rate', async () => {
    await renderPurchases();

    await pressRow('Room 504');

    expect(screen.getByText('Hi-Res 24-bit 96 kHz')).toBeOnTheScreen();
  });

  test('shows the progress of all its tracks', async () => {
    const app = await renderPurchases({ products: [buildAlbum('album', 2)] });
    await setBodyMode(app, 'stalled', 'album-2');

    await pressRow('Harbour Lights');

    expect(screen.getByText('Downloading · 75%')).toBeOnTheScreen();
  });

  test('leads to the album, which shows the progress of each track', async () => {
    const app = await renderPurchases({ products: [buildAlbum('album', 2)] });
    await setBodyMode(app, 'stalled', 'album-2');
    await pressRow('Harbour Lights');

    await chooseMenuItem('Harbour Lights', 'Go to album');

    const control = screen.getByRole('button', { name: 'Cancel download of Harbour Lights 2' });
    expect(within(control).getByLabelText('Download progress')).toHaveProp('aria-valuenow', 50);
  });

  test('does not render for the progress of another row', async () => {
    const app = await renderPurchases({ products: [SINGLE, CLIP] });
    await setBodyMode(app, 'silent');
    await pressRow('Room 504');
    await pressRow('August Wires');
    const renderedProps = screen.getByText('August Wires').props;

    await actAndFlush(() => setBodyMode(app, 'stalled', 'product-1-1'));

    expect(screen.getByText('Downloading · 50%')).toBeOnTheScreen();
    expect(screen.getByText('August Wires').props).toBe(renderedProps);
  });

  test.each([
    ['metered', 'Waiting for Wi-Fi'],
    ['offline', 'Waiting for a connection'],
  ])('on a connection that is %s reads "%s"', async (connectionType, expectedText) => {
    await renderPurchases({ connectionType, arrange: downloadProduct });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is cancelled by its control', async () => {
    const app = await renderPurchases({ connectionType: 'metered', arrange: downloadProduct });

    await pressButton('Cancel download of Room 504');

    expect(listTransferStates(app)).toEqual([]);
  });

  test('is not cancelled by a second tap', async () => {
    const app = await renderPurchases({ connectionType: 'metered', arrange: downloadProduct });

    await pressRow('Room 504');

    expect(listTransferStates(app)).toEqual([{ status: 'queued' }]);
  });

  test('plays a downloaded product', async () => {
    const { platform } = await renderPurchases({ arrange: downloadProduct });

    await pressRow('Room 504');

    expect(platform.audioPlayer.isAudible()).toBe(true);
  });

  test('opens a downloaded video clip', async () => {
    await renderPurchases({ products: [CLIP], arrange: (app) => downloadProduct(app, 'clip') });

    await pressRow('August Wires');

    expect(screen.getByRole('button', { name: 'Close video' })).toBeOnTheScreen();
  });

  test('refuses to download an ineligible product', async () => {
    const app = await renderPurchases({ products: [RINGTONE] });

    await pressRow('Yuzu Season');

    expect(screen.getByRole('alert')).toHaveTextContent('Not available for this device');
    expect(app.server.requestLog).not.toContain('GET /products/ringtone/download');
  });

  test('explains that a product has become ineligible', async () => {
    const { server } = await renderPurchases();
    server.data.products = [buildProduct({ multiDeviceEligible: false })];

    await pressRow('Room 504');

    expect(screen.getByText('This item is no longer available for download')).toBeOnTheScreen();
  });

  test('explains that a product has become ineligible, also after a refresh', async () => {
    const { server, purchasesService } = await renderPurchases();
    server.data.products = [buildProduct({ multiDeviceEligible: false })];
    await actAndFlush(purchasesService.refresh);

    await pressRow('Room 504');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This item is no longer available for download',
    );
  });

  test('leads to Carry-over when the phone needs a registration', async () => {
    await renderPurchases({ products: [OLD_PURCHASE] });

    await pressRow('Call Me After Nine');

    expect(screen.getByText('Phones registered')).toBeOnTheScreen();
  });

  test('upgrades a 320k copy from its menu', async () => {
    await renderPurchases({ arrange: (app) => updateSettings(app, { preferHiRes: false }) });
    await pressRow('Room 504');

    await chooseMenuItem('Room 504', 'Upgrade to Hi-Res');

    expect(screen.getAllByText('Hi-Res 24-bit 96 kHz')).not.toHaveLength(0);
  });
});

describe('"Download all"', () => {
  const products = [SINGLE, CLIP, RINGTONE, OLD_PURCHASE];

  test('shows the total size and the free space first', async () => {
    const app = await renderPurchases({ products });

    await pressButton('Download all');

    expect(screen.getByText(/This needs 1 MB, and you have 64\.0 GB free/)).toBeOnTheScreen();
    expect(app.phone.downloadSession.startedTrackIds).toEqual([]);
  });

  test('skips what this phone cannot download', async () => {
    const app = await renderPurchases({ products });
    await pressButton('Download all');

    await pressButton('Download 1 MB');

    expect(listDownloadedTrackIds(app)).toEqual(['product-1-1', 'clip-1']);
    expect(listTransferStates(app)).toEqual([]);
  });
});
