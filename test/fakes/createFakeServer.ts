import { setMaxListeners } from 'node:events';

import axios, { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

import type { ConnectionType } from '@/platform/networkMonitor';
import { buildAccount, buildArtist, buildCatalogTracks, buildMedia } from '@test/factories';

import { createFixtureApi } from '../../dev/fixtures/createFixtureApi';
import type { FixtureData } from '../../dev/fixtures/fixtureTypes';

export const SERVER_URL = 'https://server.test';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The fixture server, in process. Tracks and artists default to those that the products name. */
export function createFakeServer(fixtures: Partial<FixtureData>) {
  const { products = [] } = fixtures;
  const artistNames = new Map(products.map((product) => [product.artistId, product.artistName]));
  const data: FixtureData = {
    account: buildAccount(),
    products,
    tracks: products.flatMap(buildCatalogTracks),
    artists: [...artistNames].map(([id, name]) => buildArtist({ id, name })),
    lyrics: [],
    news: [],
    registeredDeviceIds: [],
    ...fixtures,
  };
  const fixtureApi = createFixtureApi({ publicUrl: SERVER_URL, data, readMedia: buildMedia });
  /** Each entry is a method and a path, such as `GET /purchases`. */
  const requestLog: string[] = [];
  return { ...fixtureApi, data, requestLog };
}

/** Sends axios requests to `server`, with the timeout and cancellation of the phone's adapter. */
export function createFakeHttpAdapter(
  server: FakeServer,
  phone: { connectionType: ConnectionType },
): AxiosAdapter {
  const sendRequest: AxiosAdapter = async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (phone.connectionType === 'offline') throw networkError;
    const method = String(config.method).toUpperCase();
    const url = axios.getUri(config);
    const { pathname } = new URL(url);
    server.requestLog.push(`${method} ${pathname}`);

    const result = pathname.startsWith('/images/')
      ? { status: 200, etag: undefined, body: new TextEncoder().encode(pathname).buffer }
      : await server.handleRequest({
          method,
          url,
          authorization: config.headers.Authorization?.toString(),
          ifNoneMatch: config.headers['If-None-Match'],
          body: config.data && JSON.parse(config.data),
        });
    if (result === 'connectionReset') throw networkError;

    const { status, etag, body = '' } = result;
    const data = config.responseType === 'arraybuffer' ? body : JSON.parse(JSON.stringify(body));
    const response = { status, statusText: '', headers: { etag }, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };

  return (config) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
        config.timeout,
      );
      // All of a member's requests share one signal, and Node warns above 10 listeners.
      if (config.signal) setMaxListeners(0, config.signal);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      sendRequest(config)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
}
