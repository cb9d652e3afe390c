import { buildImage, FLAC, MP3, MP4 } from './media.ts';
import { PASSWORD } from './signIn.ts';
import type { TestServer } from './testServer.ts';

const SAMPLE_MEDIA = { hiRes: FLAC, k320: MP3, video: MP4 };

type Overrides = { id?: string } & Record<string, unknown>;

export function buildMember(overrides: Overrides = {}) {
  return {
    email: 'member-1@example.test',
    password: PASSWORD,
    displayName: 'Haruka Mizuno',
    clubMember: true,
    ...overrides,
  };
}

export function buildTrack(overrides: Overrides = {}) {
  return { id: 'track-1', title: 'Last Ferry Home', discNumber: 1, trackNumber: 1, ...overrides };
}

export function buildProduct(overrides: Overrides = {}) {
  return {
    type: 'hiResSingle',
    title: 'Harbour Lights',
    artistId: 'artist-1',
    releaseDate: '2005-01-01',
    multiDeviceEligible: true,
    carryOverEligible: true,
    tracks: [buildTrack()],
    ...overrides,
  };
}

export function buildPurchase(overrides: Overrides = {}) {
  return { purchasedAt: '2007-06-01T12:00:00.000Z', purchaseChannel: 'pc', ...overrides };
}

export function buildNewsItem(overrides: Overrides = {}) {
  return {
    artistId: 'artist-1',
    kind: 'news',
    title: 'Winter tour',
    date: '2020-01-01',
    ...overrides,
  };
}

export function putMember(
  { admin }: TestServer,
  { id = 'member-1', ...overrides }: Overrides = {},
) {
  const member = buildMember({ email: `${id}@example.test`, ...overrides });
  return admin.put(`/admin/members/${id}`).send(member).expect(204);
}

export function putArtist(
  { admin }: TestServer,
  { id = 'artist-1', ...overrides }: Overrides = {},
) {
  return admin
    .put(`/admin/artists/${id}`)
    .send({ name: 'Nagi Shirosawa', ...overrides })
    .expect(204);
}

export function putProduct(
  { admin }: TestServer,
  { id = 'product-1', ...overrides }: Overrides = {},
) {
  const tracks = [buildTrack({ id: id.replace('product', 'track') })];
  return admin
    .put(`/admin/products/${id}`)
    .send(buildProduct({ tracks, ...overrides }))
    .expect(204);
}

export function putPurchase(
  { admin }: TestServer,
  { id = 'product-1', ...overrides }: Overrides = {},
) {
  return admin
    .put(`/admin/members/member-1/purchases/${id}`)
    .send(buildPurchase(overrides))
    .expect(204);
}

export function putNewsItem(
  { admin }: TestServer,
  { id = 'news-1', ...overrides }: Overrides = {},
) {
  return admin.put(`/admin/news/${id}`).send(buildNewsItem(overrides)).expect(204);
}

export function putMedia(
  { admin }: TestServer,
  quality: keyof typeof SAMPLE_MEDIA,
  content = SAMPLE_MEDIA[quality],
) {
  return admin.put(`/admin/tracks/track-1/media/${quality}`).send(content).expect(204);
}

export function putLyrics({ admin }: TestServer, lines: object[]) {
  return admin.put('/admin/tracks/track-1/lyrics').send({ lines }).expect(204);
}

export function putRegistration({ admin }: TestServer, deviceId: string) {
  return admin.put(`/admin/members/member-1/carryover/${deviceId}`).expect(204);
}

export async function putImage({ admin }: TestServer, path: string, color?: string) {
  await admin
    .put(path)
    .send(await buildImage({ color }))
    .expect(204);
}

/** Publishes `product-1` with `track-1` in both audio qualities and sells it to `member-1`. */
export async function putPurchasedProduct(
  server: TestServer,
  product: Overrides = {},
  purchase: Overrides = {},
) {
  await putProduct(server, product);
  await putMedia(server, 'hiRes');
  await putMedia(server, 'k320');
  await putPurchase(server, purchase);
}
