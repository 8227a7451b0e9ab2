import {
  addMilliseconds,
  createTextSchema,
  DAY_MS,
  emailSchema,
  HOUR_MS,
  idSchema,
  userNameSchema,
  type Language,
} from '@escape-room/contract';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimiter';
import { defineJob, enqueueJob } from '../../jobs/job';
import { PLAYER_MAIL_POLICY, STAFF_MAIL_POLICY } from '../../jobs/jobPolicies';

export const MAX_BOOKING_REFERENCE_LENGTH = 40;
export const MAX_WITHDRAWAL_COMMENT_LENGTH = 1000;
/** Longer than the job queue retries a mail. */
const UNDELIVERED_REQUEST_LIFETIME_MS = 30 * DAY_MS;

const NETWORK_LIMIT: RateLimit = { name: 'withdrawals_per_ip', maxCount: 20, windowMs: HOUR_MS };
const EMAIL_LIMIT: RateLimit = { name: 'withdrawals_per_email', maxCount: 5, windowMs: HOUR_MS };

export const withdrawalFormSchema = z.object({
  name: userNameSchema,
  email: emailSchema,
  bookingCode: createTextSchema(0, MAX_BOOKING_REFERENCE_LENGTH).default(''),
  comment: createTextSchema(0, MAX_WITHDRAWAL_COMMENT_LENGTH).default(''),
});

const requestPayloadSchema = z.object({ requestId: idSchema });
export const mailWithdrawalNoticeJob = defineJob(
  'mail_withdrawal_notice',
  requestPayloadSchema,
  STAFF_MAIL_POLICY,
);
export const mailWithdrawalReceiptJob = defineJob(
  'mail_withdrawal_receipt',
  requestPayloadSchema,
  PLAYER_MAIL_POLICY,
);

export const requestCodeSchema = z.string().regex(/^ARR-\d{6,12}$/);

export function formatRequestCode(requestNumber: number): string {
  return `ARR-${requestNumber}`;
}

/** Resolves to the request code. */
export async function createWithdrawalRequest(
  { database, pool, clock }: Dependencies<'database' | 'pool' | 'clock'>,
  form: z.infer<typeof withdrawalFormSchema>,
  language: Language,
  clientNetwork: string,
): Promise<string> {
  await consumeRateLimit(pool, NETWORK_LIMIT, clientNetwork);
  await consumeRateLimit(pool, EMAIL_LIMIT, form.email);
  return database.transaction().execute(async (transaction) => {
    const { id, requestNumber } = await transaction
      .insertInto('withdrawalRequests')
      .values({ ...form, language, createdAt: clock.getCurrentTime() })
      .returning(['id', 'requestNumber'])
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, mailWithdrawalNoticeJob, { requestId: id });
    return formatRequestCode(requestNumber);
  });
}

export async function deleteUndeliveredWithdrawalRequests({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<void> {
  const createdBefore = addMilliseconds(clock.getCurrentTime(), -UNDELIVERED_REQUEST_LIFETIME_MS);
  await database.deleteFrom('withdrawalRequests').where('createdAt', '<', createdBefore).execute();
}
