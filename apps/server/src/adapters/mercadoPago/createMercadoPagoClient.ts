import { SECOND_MS } from '@escape-room/contract';
import ky, { HTTPError, type KyInstance } from 'ky';
import * as z from 'zod';
import { fetchWholeResponse } from '../fetchWholeResponse';
import { readRetryAfterMs } from '../readRetryAfterMs';

const REQUEST_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_RETRY_COUNT = 2;
/** A payer is waiting, so a longer Retry-After fails the call. */
const MAX_RETRY_AFTER_MS = 2 * SECOND_MS;

const errorBodySchema = z.object({ error: z.string() });

export interface MercadoPagoClientSettings {
  apiUrl: string;
  accessToken: string;
  timeoutMs?: number;
}

function exceedsMaxRetryAfter(error: Error): boolean {
  return error instanceof HTTPError && (readRetryAfterMs(error.response) ?? 0) > MAX_RETRY_AFTER_MS;
}

/** The log keeps an error's code, such as `invalid_back_urls`, and omits its message. */
async function addErrorCode(error: HTTPError): Promise<HTTPError> {
  const body: unknown = await error.response.json().catch(() => null);
  return Object.assign(error, { code: errorBodySchema.safeParse(body).data?.error });
}

export function createMercadoPagoClient({
  apiUrl,
  accessToken,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: MercadoPagoClientSettings): KyInstance {
  return ky.create({
    prefixUrl: apiUrl,
    headers: { authorization: `Bearer ${accessToken}` },
    fetch: fetchWholeResponse,
    timeout: timeoutMs,
    retry: {
      limit: MAX_RETRY_COUNT,
      // The only POST creates a preference, which moves no money.
      methods: ['get', 'post'],
      statusCodes: [429, 500, 502, 503, 504],
      retryOnTimeout: true,
      jitter: true,
      shouldRetry: ({ error }) => (exceedsMaxRetryAfter(error) ? false : undefined),
    },
    hooks: { beforeError: [addErrorCode] },
  });
}
