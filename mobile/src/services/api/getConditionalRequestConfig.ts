import type { AxiosRequestConfig } from 'axios';

/** The response has status 304 and no body when `cachedEtag` is still current. */
export function getConditionalRequestConfig(cachedEtag: string | undefined): AxiosRequestConfig {
  return {
    headers: { 'If-None-Match': cachedEtag },
    validateStatus: (status) => status === 200 || status === 304,
  };
}
