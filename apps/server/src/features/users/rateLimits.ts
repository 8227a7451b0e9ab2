import { HOUR_MS, MINUTE_MS } from '@escape-room/contract';
import type { RateLimit } from '../../http/rateLimiter';

export const SIGN_UP_LIMIT: RateLimit = {
  name: 'sign_ups_per_ip_address',
  maxCount: 60,
  windowMs: HOUR_MS,
};
export const RESET_REQUEST_LIMIT: RateLimit = {
  name: 'reset_requests_per_email',
  maxCount: 5,
  windowMs: HOUR_MS,
};
const EMAIL_AND_NETWORK_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed_sign_ins_per_email_and_ip_address',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};
const EMAIL_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed_sign_ins_per_email',
  maxCount: 100,
  windowMs: HOUR_MS,
};
const NETWORK_SIGN_IN_LIMIT: RateLimit = {
  name: 'failed_sign_ins_per_ip_address',
  maxCount: 300,
  windowMs: HOUR_MS,
};

type Counter = [rateLimit: RateLimit, subject: string];

export function listEmailSignInCounters(email: string, network: string): Counter[] {
  return [
    [EMAIL_AND_NETWORK_SIGN_IN_LIMIT, `${email} ${network}`],
    [EMAIL_SIGN_IN_LIMIT, email],
  ];
}

/** Narrowest first: counting stops at a refusal, so one network cannot exhaust an email's limit. */
export function listSignInCounters(email: string, network: string): Counter[] {
  return [...listEmailSignInCounters(email, network), [NETWORK_SIGN_IN_LIMIT, network]];
}
