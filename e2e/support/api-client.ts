import { getApiUrl } from './environment';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves to the response body, and throws unless the status is 2xx. */
export function createApiClient(token?: string) {
  const createMethod = (method: string) => async (path: string, body?: unknown) => {
    const response = await fetch(getApiUrl() + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
