import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { switchStore } from './switchStore';

const xhrAdapter = axios.getAdapter('xhr');

export const httpAdapter: AxiosAdapter = async (config) => {
  if (switchStore.getState().connection === 'offline') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return xhrAdapter(config);
};
