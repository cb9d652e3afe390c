import { HttpStatusCode, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { ApiError, hasHttpStatus, hasProblemCode } from './apiError';
import { buildAuthorizationHeader } from './createHttpClient';
import type {
  Account,
  Artist,
  ArtistDetail,
  CarryOver,
  DownloadGrant,
  NewsPage,
  Purchases,
  RequestedQuality,
  ServerLyricLine,
} from './types';

interface AccessTokenProvider {
  /** Refreshes first if the current token has expired or equals `rejectedToken`. */
  getAccessToken(rejectedToken?: string): Promise<string>;
  /** Aborts when the current member signs out or is replaced by another. */
  getMemberSignal(): AbortSignal;
}

export type MemberApi = ReturnType<typeof createMemberApi>;

/** The routes of the signed-in member. Every failure is an `ApiError`. */
export function createMemberApi(httpClient: AxiosInstance, tokenProvider: AccessTokenProvider) {
  async function sendRequest<Body>(config: AxiosRequestConfig) {
    const signal = tokenProvider.getMemberSignal();
    const sendWithToken = (accessToken: string) =>
      httpClient.request<Body>({
        ...config,
        signal,
        headers: { ...config.headers, ...buildAuthorizationHeader(accessToken) },
      });

    try {
      const accessToken = await tokenProvider.getAccessToken();
      return await sendWithToken(accessToken).catch(async (error: unknown) => {
        if (!hasHttpStatus(error, HttpStatusCode.Unauthorized)) throw error;
        return sendWithToken(await tokenProvider.getAccessToken(accessToken));
      });
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new ApiError(`Request to ${config.url} outlived its session`, { kind: 'cancelled' });
    }
  }

  async function fetchBody<Body>(url: string, config?: AxiosRequestConfig): Promise<Body> {
    return (await sendRequest<Body>({ url, ...config })).data;
  }

  return {
    fetchAccount: () => fetchBody<Account>('/account'),

    /** Resolves with undefined when the purchases still have `etag`. */
    async fetchPurchases(etag: string | undefined) {
      const { status, data, headers } = await sendRequest<Purchases>({
        url: '/purchases',
        headers: { 'If-None-Match': etag },
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
      });
      const responseEtag: string | undefined = headers.etag;
      return status === HttpStatusCode.NotModified ? undefined : { ...data, etag: responseEtag };
    },

    fetchDownloadGrant: (productId: string, quality: RequestedQuality) =>
      fetchBody<DownloadGrant>(`/products/${productId}/download`, { params: { quality } }),

    /** Resolves with no lines when the track has no lyrics. */
    async fetchLyrics(trackId: string): Promise<ServerLyricLine[]> {
      try {
        return await fetchBody<ServerLyricLine[]>(`/lyrics/${trackId}`);
      } catch (error) {
        if (hasProblemCode(error, 'not_found')) return [];
        throw error;
      }
    },

    /** Images are public and may be on another host, so the request carries no token. */
    async fetchImage(url: string): Promise<Uint8Array> {
      const { data } = await httpClient.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
      return new Uint8Array(data);
    },

    fetchCarryOver: () => fetchBody<CarryOver>('/carryover'),

    registerDevice: (deviceId: string) =>
      fetchBody<CarryOver>('/carryover/register', { method: 'POST', data: { deviceId } }),

    /** An empty `query` lists the store's artists. */
    searchArtists: (query: string) =>
      fetchBody<Artist[]>('/artists', { params: { query: query || undefined } }),

    fetchArtist: (artistId: string) => fetchBody<ArtistDetail>(`/artists/${artistId}`),

    fetchFollowedArtists: () => fetchBody<Artist[]>('/artists/following'),

    async setFollowed(artistId: string, isFollowed: boolean): Promise<void> {
      await sendRequest({
        url: `/artists/${artistId}/follow`,
        method: isFollowed ? 'PUT' : 'DELETE',
      });
    },

    fetchNews: (cursor?: string) => fetchBody<NewsPage>('/news', { params: { cursor } }),
  };
}
