import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from './schema.generated';

import type { Adapters } from '@/services/adapters/types';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

/** `unreachable` stands for a timeout, a network failure, a 5xx, or a body that is not the API's. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'unreachable';

export class ApiError extends Error {
  /** The response's `Retry-After` header. */
  readonly retryAfterSec?: number;

  constructor(
    readonly code: ApiErrorCode,
    options?: ErrorOptions & { retryAfterSec?: number },
  ) {
    super(`API request failed with code ${code}`, options);
    this.retryAfterSec = options?.retryAfterSec;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

interface ApiResult<Data> {
  data?: Data;
  error?: ApiSchemas['ErrorResponse'];
  response: Response;
}

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient({ apiUrl, fetch }: Pick<Adapters, 'apiUrl' | 'fetch'>): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch });
}

/** Returns the response's data, or throws an `ApiError`. `send` must pass `signal` to the client. */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { data, error, response } = await send(controller.signal);
    if (response.ok) return data as Data;
    throw new ApiError(response.status < 500 && error?.code ? error.code : 'unreachable', {
      retryAfterSec: Number(response.headers.get('Retry-After')) || undefined,
    });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('unreachable', { cause: error });
  } finally {
    clearTimeout(timeout);
  }
}
