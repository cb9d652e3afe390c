import { downloadProduct, getDownload, launchMemberApp } from '@test/downloads';

test('downloads a hi-res single with its format', async () => {
  const app = await launchMemberApp();

  await downloadProduct(app);

  expect(getDownload(app)?.files.get('product-1-1')).toMatchObject({
    path: 'downloads/member-1/product-1/product-1-1.hiRes.otd',
    format: { quality: 'hiRes', bitDepth: 24, sampleRateHz: 96_000 },
  });
});
