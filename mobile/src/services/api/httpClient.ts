import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { DeviceServices } from '../device/DeviceServices';

import { ApiError, convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

export type HttpClient = AxiosInstance;

export type NetworkServices = Pick<DeviceServices, 'serverUrl' | 'isOnline'>;

export interface AccessTokenProvider {
  getAccessToken: () => Promise<string>;
  /** Returns a newer token than `rejectedToken`. Concurrent calls share one refresh. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
}

function createBaseClient({ serverUrl, isOnline }: NetworkServices): HttpClient {
  const client = create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.request.use((config) => {
    if (!isOnline.getValue()) throw new ApiError({ code: 'OFFLINE', message: `No network for url=${config.url}` });
    return config;
  });
  return client;
}

/** Rejects with ApiError. */
export function createPublicClient(services: NetworkServices): HttpClient {
  const client = createBaseClient(services);
  client.interceptors.response.use(undefined, (error: unknown) => Promise.reject(convertAxiosError(error)));
  return client;
}

/** Rejects with ApiError. After a 401 it refreshes the access token and repeats the request once. */
export function createAuthenticatedClient(services: NetworkServices, tokenProvider: AccessTokenProvider): HttpClient {
  const client = createBaseClient(services);
  const retryClient = createPublicClient(services);

  client.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await tokenProvider.getAccessToken()}`);
    return config;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.status !== 401 || !error.config) throw convertAxiosError(error);
    const rejectedToken = String(error.config.headers.Authorization).replace('Bearer ', '');
    error.config.headers.setAuthorization(`Bearer ${await tokenProvider.refreshAccessToken(rejectedToken)}`);
    return retryClient.request(error.config);
  });
  return client;
}
