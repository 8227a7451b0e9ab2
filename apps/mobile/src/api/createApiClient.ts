import {
  errorResponseSchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@escape-room/contract';
import { onlineManager } from '@tanstack/react-query';
import ky, { HTTPError } from 'ky';
import { v4 as generateUuid } from 'uuid';
import type { DeviceLocale } from '../device/DeviceServices';
import { ApiError } from './ApiError';
import { synchronizeServerTime } from './serverTime';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_LIMIT = 2;
const RETRIED_STATUS_CODES = [502, 503, 504];

type InputPart = 'params' | 'query' | 'body';

export type RequestInput<E extends Endpoint> = {
  [Part in InputPart & keyof E]: EndpointInput<E, Part>;
} & {
  /** For an endpoint that requires one; generated if omitted. */
  idempotencyKey?: string;
};

/** True if the endpoint has neither params, query nor body. */
export type HasNoInput<E extends Endpoint> = [InputPart & keyof E] extends [never] ? true : false;
export type ApiResponse<E extends Endpoint> = EndpointOutput<E, 'response'>;

export interface UntypedInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

export interface ApiClient {
  /** Rejects with an ApiError. */
  sendRequest<E extends Endpoint>(
    endpoint: E,
    ...input: HasNoInput<E> extends true ? [] : [RequestInput<E>]
  ): Promise<ApiResponse<E>>;
  /** For generic code whose own signature has already checked input against endpoint. */
  sendUntypedRequest<Result>(endpoint: Endpoint, input?: UntypedInput): Promise<Result>;
}

interface ApiClientOptions {
  apiUrl: string;
  token: string | null;
  locale: DeviceLocale;
  /** Called when the server reports that token names no valid session. */
  onUnauthorized?: () => void;
}

function buildPath({ path }: Endpoint, { params = {}, query = {} }: UntypedInput): string {
  const pathname = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query as Record<string, string | number | boolean | undefined>)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString ? `${pathname}?${queryString}` : pathname;
}

async function convertToApiError(error: unknown): Promise<ApiError> {
  if (error instanceof HTTPError) {
    const { data } = errorResponseSchema.safeParse(await error.response.json().catch(() => null));
    if (data) return new ApiError(data.error.code, data.error.message, data.error.fieldErrors);
  }
  // A reply in another format comes from a proxy or a captive portal, not from the API.
  return new ApiError(onlineManager.isOnline() ? 'unreachable' : 'offline', String(error));
}

export function createApiClient({
  apiUrl,
  token,
  locale,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendUntypedRequest<Result>(
    endpoint: Endpoint,
    input: UntypedInput = {},
  ): Promise<Result> {
    const { method, access, requiresIdempotencyKey } = endpoint;
    const isAuthenticated = token !== null && access !== 'public';
    const isIdempotent = requiresIdempotencyKey ?? (method !== 'POST' && method !== 'PATCH');
    try {
      const response = await ky(apiUrl + buildPath(endpoint, input), {
        method,
        json: input.body,
        headers: {
          'Accept-Language': locale.getLanguageTag(),
          ...(isAuthenticated && { Authorization: `Bearer ${token}` }),
          ...(requiresIdempotencyKey && {
            'Idempotency-Key': input.idempotencyKey ?? generateUuid(),
          }),
        },
        timeout: REQUEST_TIMEOUT_MS,
        retry: {
          limit: isIdempotent && onlineManager.isOnline() ? RETRY_LIMIT : 0,
          methods: [method.toLowerCase()],
          statusCodes: RETRIED_STATUS_CODES,
          afterStatusCodes: [],
        },
      });
      synchronizeServerTime(response.headers.get(SERVER_TIME_HEADER));
      return (endpoint.response ? await response.json() : undefined) as Result;
    } catch (error) {
      const apiError = await convertToApiError(error);
      if (isAuthenticated && apiError.code === 'unauthorized') onUnauthorized?.();
      throw apiError;
    }
  }

  return { sendUntypedRequest, sendRequest: sendUntypedRequest };
}
