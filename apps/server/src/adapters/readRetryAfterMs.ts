import { SECOND_MS } from '@escape-room/contract';

/** Retry-After is a number of seconds or an HTTP date. Returns undefined if it is neither. */
export function readRetryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * SECOND_MS : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}
