import axios from 'axios';

import type { TestApi } from './TestApi';

export function createHttpApi(serverUrl: string): TestApi {
  return {
    async sendRequest({ method, url, body, headers }) {
      const response = await axios.request<Buffer>({
        baseURL: serverUrl,
        method,
        url,
        headers,
        data: body ?? (method === 'POST' ? {} : undefined),
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      return {
        statusCode: response.status,
        headers: response.headers,
        rawPayload: response.data,
        json: () => JSON.parse(response.data.toString()),
      };
    },
  };
}
