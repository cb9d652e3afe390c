import { putMedia, putProduct, putPurchase } from './adminRequests.ts';
import { FLAC } from './media.ts';
import { toPath, type Client, type TestServer } from './testServer.ts';

/** Sells `flac` to `member-1` and returns the path and key with which `member` downloads it. */
export async function grantFile(server: TestServer, member: Client, flac = FLAC) {
  await putProduct(server);
  await putMedia(server, 'hiRes', flac);
  await putPurchase(server);
  const { body: grant } = await member
    .get('/products/product-1/download?quality=hiRes')
    .expect(200);
  return { path: toPath(grant.files[0].url), deviceKey: Buffer.from(grant.deviceKey, 'base64') };
}
