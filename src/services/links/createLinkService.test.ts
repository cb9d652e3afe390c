import { buildDeviceTrack, buildStoreTrack } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';

test('shares a store track with its product page', async () => {
  const { linkService, platform } = await launchTestApp();

  linkService.shareTrack(buildStoreTrack({ title: 'Room 504', artistName: 'Nagi Shirosawa' }));

  expect(platform.openShareSheet).toHaveBeenCalledWith({
    text: 'Listening to Room 504 / Nagi Shirosawa',
    url: 'https://store.test/products/product-1',
  });
});

test('shares a device track as text alone', async () => {
  const { linkService, platform } = await launchTestApp();

  linkService.shareTrack(buildDeviceTrack({ title: 'Fern', artistName: 'Marlow & Fen' }));

  expect(platform.openShareSheet).toHaveBeenCalledWith({
    text: 'Listening to Fern / Marlow & Fen',
  });
});

test('encodes the query of a store search', async () => {
  const { linkService, platform } = await launchTestApp();

  linkService.openStoreSearch('R&B #1');

  expect(platform.openExternalUrl).toHaveBeenCalledWith('https://store.test/?query=R%26B+%231');
});

test('reports a browser that does not open', async () => {
  const { linkService, platform, snackbarStore } = await launchTestApp();
  platform.openExternalUrl.mockRejectedValue(new Error('No activity handles the intent'));

  linkService.openStorePage('home');
  await flushPromises();

  expect(snackbarStore.getState().message.text).toBe("Couldn't open your browser");
});
