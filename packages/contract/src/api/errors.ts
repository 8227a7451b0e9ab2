import * as z from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_image: 400,
  invalid_reset_token: 400,
  terms_required: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  invalid_signed_url: 403,
  expired_signed_url: 403,
  not_found: 404,
  email_taken: 409,
  password_required: 409,
  idempotency_key_reused: 409,
  slot_unavailable: 409,
  price_changed: 409,
  amount_below_minimum: 409,
  too_many_pending_bookings: 409,
  too_many_unpaid_groups: 409,
  too_many_slot_alerts: 409,
  booking_not_payable: 409,
  booking_not_confirmed: 409,
  booking_not_checked_in: 409,
  booking_not_completed: 409,
  cancellation_not_allowed: 409,
  reschedule_not_allowed: 409,
  slot_unchanged: 409,
  split_unavailable: 409,
  group_closed: 409,
  share_already_paid: 409,
  no_share_available: 409,
  review_edit_period_ended: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('For programmers; the app translates code instead'),
    fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type FieldErrors = Record<string, string[]>;
