import { stack } from './stack';

/** A JSON client for the stack's server. Each method rejects on a status other than 2xx. */
export function createApiClient(bearerToken?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: unknown) {
    const response = await fetch(stack.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result>(path: string, body?: unknown) => sendRequest<Result>('POST', path, body),
    put: <Result>(path: string, body: unknown) => sendRequest<Result>('PUT', path, body),
    patch: <Result>(path: string, body: unknown) => sendRequest<Result>('PATCH', path, body),
  };
}
