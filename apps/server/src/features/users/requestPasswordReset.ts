import { addMilliseconds, idSchema, instantSchema, MINUTE_MS } from '@escape-room/contract';
import { passwordResetText } from '@escape-room/i18n/server/passwordReset';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit } from '../../http/rateLimiter';
import { defineJob, enqueueJob } from '../../jobs/job';
import { PLAYER_MAIL_POLICY } from '../../jobs/jobPolicies';
import { renderMail } from '../../mail/renderMail';
import { createMailedToken } from './mailedTokens';
import { findRecipient, findUserByEmail } from './queries';
import { RESET_REQUEST_LIMIT } from './rateLimits';
import { RESET_PAGE_PATH } from './resetPage';

const RESET_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

const resetMailPayloadSchema = z.object({ userId: idSchema.nullable(), expiresAt: instantSchema });
export const sendResetMailJob = defineJob(
  'send_reset_mail',
  resetMailPayloadSchema,
  PLAYER_MAIL_POLICY,
);

/** Runs the same statements for an unknown email, so that response time reveals no account. */
export async function requestPasswordReset(
  { database, pool, clock }: Dependencies<'database' | 'pool' | 'clock'>,
  email: string,
): Promise<void> {
  await consumeRateLimit(pool, RESET_REQUEST_LIMIT, email);
  const user = await findUserByEmail(database, email);
  await enqueueJob(database, sendResetMailJob, {
    userId: user?.id ?? null,
    expiresAt: addMilliseconds(clock.getCurrentTime(), RESET_TOKEN_LIFETIME_MS).toISOString(),
  });
}

/** Each attempt creates its own token, so that the raw value exists only in the mail. */
export async function sendResetMail(
  {
    database,
    clock,
    config,
    mailSender,
  }: Dependencies<'database' | 'clock' | 'config' | 'mailSender'>,
  payload: z.infer<typeof resetMailPayloadSchema>,
): Promise<void> {
  const expiresAt = new Date(payload.expiresAt);
  if (payload.userId === null || expiresAt <= clock.getCurrentTime()) return;
  const recipient = await findRecipient(database, payload.userId);
  if (!recipient) return;

  const token = await createMailedToken(database, 'passwordResetTokens', payload.userId, expiresAt);
  const text = passwordResetText[recipient.language].mail;
  await mailSender.sendMail({
    to: recipient.email,
    ...renderMail({
      language: recipient.language,
      subject: text.subject,
      paragraphs: [text.formatInstructions(RESET_TOKEN_LIFETIME_MS / MINUTE_MS)],
      action: { label: text.action, url: `${config.publicUrl}${RESET_PAGE_PATH}?token=${token}` },
      footnote: text.footnote,
    }),
  });
}
