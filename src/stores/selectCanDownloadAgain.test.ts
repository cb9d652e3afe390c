import { signOut } from '@test/appActions';
import {
  buildAlbum,
  downloadProduct,
  getDownload,
  launchMemberApp,
  launchWithDownload,
  replacePurchases,
  updateSettings,
} from '@test/downloads';
import { buildCatalogTracks } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

import { selectCanDownloadAgain } from './selectCanDownloadAgain';

const album = buildAlbum('product-1', 2);

function canDownloadAgain(app) {
  const { purchasesStore, carryOverStore } = app;
  return selectCanDownloadAgain(
    purchasesStore.getState(),
    carryOverStore.getState(),
    getDownload(app),
  );
}

function buildTracks(fields) {
  return buildCatalogTracks(album).map((track) => ({ ...track, ...fields }));
}

describe.each([
  { change: 'changes nothing', products: [album], expected: true },
  { change: 'adds a track', products: [buildAlbum('product-1', 3)], expected: true },
  { change: 'withdraws a track', products: [buildAlbum('product-1', 1)], expected: false },
  { change: 'withdraws hi-res', products: [{ ...album, type: 'album' }], expected: false },
  { change: 'lowers the bit depth', tracks: buildTracks({ bitDepth: 16 }), expected: false },
  {
    change: 'lowers the sample rate',
    tracks: buildTracks({ sampleRateHz: 44_100 }),
    expected: false,
  },
  {
    change: 'ends the eligibility',
    products: [{ ...album, multiDeviceEligible: false }],
    expected: false,
  },
  { change: 'refunds the purchase', products: [], expected: false },
])('after the store $change', ({ products = [album], tracks, expected }) => {
  test(`is ${expected}`, async () => {
    const app = await launchWithDownload('complete', { products: [album] });

    await replacePurchases(app, products, tracks);

    expect(canDownloadAgain(app)).toBe(expected);
  });

  test(`stays ${expected} after a sign-out`, async () => {
    const app = await launchWithDownload('complete', { products: [album] });
    await replacePurchases(app, products, tracks);

    await signOut(app);

    expect(canDownloadAgain(app)).toBe(expected);
  });
});

test('is true for 320k copies of a hi-res product', async () => {
  const app = await launchMemberApp({ products: [album] });
  await updateSettings(app, { preferHiRes: false });

  await downloadProduct(app);

  expect(canDownloadAgain(app)).toBe(true);
});

test('ignores a withdrawn track that has no file', async () => {
  const app = await launchMemberApp({ products: [album] });
  await app.downloadService.downloadTracks(['product-1-1']);
  await flushPromises();

  await replacePurchases(app, [buildAlbum('product-1', 1)]);

  expect(canDownloadAgain(app)).toBe(true);
});
