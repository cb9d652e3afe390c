import axios, { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { ApiError, type ApiFailure } from './apiError';
import type { Problem } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

function classifyFailure({ code, response }: AxiosError<Partial<Problem> | null>): ApiFailure {
  if (code === AxiosError.ERR_CANCELED) return { kind: 'cancelled' };
  if (!response) return { kind: 'unreachable' };
  return { kind: 'httpError', status: response.status, code: response.data?.code };
}

export function createHttpClient(serverUrl: string, adapter: AxiosAdapter): AxiosInstance {
  const httpClient = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  httpClient.interceptors.response.use(undefined, (error: AxiosError<Partial<Problem> | null>) => {
    const message = `Request to ${error.config?.url} failed: ${error.message}`;
    throw new ApiError(message, classifyFailure(error));
  });
  return httpClient;
}

export function buildAuthorizationHeader(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` };
}
