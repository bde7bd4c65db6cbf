import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // The API reads lists as repeated keys (id=1&id=2), without brackets.
    paramsSerializer: { indexes: null },
  });
}
