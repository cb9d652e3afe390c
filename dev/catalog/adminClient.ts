import { readFile } from 'node:fs/promises';
import axios, { isAxiosError } from 'axios';
import type { components } from '@/api/schema.generated';

export type Schemas = components['schemas'];
export type AdminClient = ReturnType<typeof createAdminClient>;

interface AdminClientOptions {
  serverUrl: string;
  adminApiKey: string;
}

const REQUEST_TIMEOUT_MS = 60_000;

export class AdminApiError extends Error {
  readonly problem: Schemas['Problem'];

  constructor(requestLine: string, problem: Schemas['Problem']) {
    super(`${requestLine} failed with ${problem.status} ${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

function throwAdminApiError(error: unknown): never {
  if (!isAxiosError<Schemas['Problem']>(error) || !error.response) throw error;
  const { config, data } = error.response;
  throw new AdminApiError(`${config.method?.toUpperCase()} ${config.url}`, data);
}

function buildPath(segments: string[]): string {
  return ['/admin', ...segments.map(encodeURIComponent)].join('/');
}

/** The `get` methods resolve to `undefined` for an unknown or malformed id. */
export function createAdminClient({ serverUrl, adminApiKey }: AdminClientOptions) {
  const httpClient = axios.create({
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${adminApiKey}` },
    timeout: REQUEST_TIMEOUT_MS,
    // The server is local, so HTTP_PROXY must not apply.
    proxy: false,
  });
  httpClient.interceptors.response.use(undefined, throwAdminApiError);

  async function getResource<Resource>(segments: string[]): Promise<Resource | undefined> {
    const { status, data } = await httpClient.get<Resource>(buildPath(segments), {
      validateStatus: (statusCode) => [200, 404, 422].includes(statusCode),
    });
    return status === 200 ? data : undefined;
  }

  async function putResource(segments: string[], body?: object): Promise<void> {
    await httpClient.put(buildPath(segments), body);
  }

  async function putFile(segments: string[], filePath: string): Promise<void> {
    await httpClient.put(buildPath(segments), await readFile(filePath), {
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  }

  async function deleteResource(segments: string[]): Promise<void> {
    await httpClient.delete(buildPath(segments));
  }

  async function listProducts(cursor?: string): Promise<Schemas['AdminProduct'][]> {
    const { data } = await httpClient.get<Schemas['AdminProductPage']>(buildPath(['products']), {
      params: { cursor },
    });
    return data.nextCursor ? [...data.items, ...(await listProducts(data.nextCursor))] : data.items;
  }

  return {
    getMember: (memberId: string) => getResource<Schemas['AdminMember']>(['members', memberId]),
    putMember: (memberId: string, member: Schemas['MemberInput']) =>
      putResource(['members', memberId], member),
    putPurchase: (memberId: string, productId: string, purchase: Schemas['PurchaseInput']) =>
      putResource(['members', memberId, 'purchases', productId], purchase),
    putCarryOverRegistration: (memberId: string, deviceId: string) =>
      putResource(['members', memberId, 'carryover', deviceId]),
    deleteCarryOverRegistration: (memberId: string, deviceId: string) =>
      deleteResource(['members', memberId, 'carryover', deviceId]),

    getArtist: (artistId: string) => getResource<Schemas['AdminArtist']>(['artists', artistId]),
    putArtist: (artistId: string, artist: Schemas['ArtistInput']) =>
      putResource(['artists', artistId], artist),
    putArtistImage: (artistId: string, filePath: string) =>
      putFile(['artists', artistId, 'image'], filePath),

    listProducts,
    getProduct: (productId: string) =>
      getResource<Schemas['AdminProduct']>(['products', productId]),
    putProduct: (productId: string, product: Schemas['ProductInput']) =>
      putResource(['products', productId], product),
    putProductCover: (productId: string, filePath: string) =>
      putFile(['products', productId, 'cover'], filePath),
    putTrackMedia: (trackId: string, quality: Schemas['MediaQuality'], filePath: string) =>
      putFile(['tracks', trackId, 'media', quality], filePath),
    putTrackLyrics: (trackId: string, lyrics: Schemas['LyricsInput']) =>
      putResource(['tracks', trackId, 'lyrics'], lyrics),

    putNews: (newsId: string, newsItem: Schemas['NewsInput']) =>
      putResource(['news', newsId], newsItem),
    putNewsImage: (newsId: string, filePath: string) =>
      putFile(['news', newsId, 'image'], filePath),
  };
}
