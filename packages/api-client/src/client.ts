import createClient, { type Client } from 'openapi-fetch';

import { ApiError, classifyErrorResponse } from './failure';
import type { paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  token?: string;
}

export function createApiClient({ baseUrl, fetch, token }: ApiClientOptions): ApiClient {
  return createClient<paths>({ baseUrl, fetch, headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

/**
 * Resolves with the response body, or rejects with an `ApiError`.
 *
 * @example sendRequest((signal) => api.GET('/account', { signal }))
 */
export async function sendRequest<Body>(
  request: (signal: AbortSignal) => Promise<{ data?: Body; error?: unknown; response: Response }>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await request(controller.signal)
    .catch(() => Promise.reject(new ApiError({ kind: 'unreachable' })))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw new ApiError(classifyErrorResponse(response.status, error));
  return data as Body;
}
