import { addMilliseconds, HOUR_MS, idSchema, MINUTE_MS } from '@escape-room/contract';
import { deletionRequestText } from '@escape-room/i18n/server/deletionRequest';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimiter';
import { defineJob, enqueueJob } from '../../jobs/job';
import { PLAYER_MAIL_POLICY } from '../../jobs/jobPolicies';
import { renderMail } from '../../mail/renderMail';
import { createMailedToken } from '../users/mailedTokens';
import { findRecipient, findUserByEmail } from '../users/queries';

export const DELETION_CONFIRMATION_PATH = '/delete-account/confirm';

const TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const NETWORK_LIMIT: RateLimit = { name: 'deletion_links_per_ip', maxCount: 20, windowMs: HOUR_MS };
const EMAIL_LIMIT: RateLimit = { name: 'deletion_links_per_email', maxCount: 5, windowMs: HOUR_MS };

export const mailDeletionLinkJob = defineJob(
  'mail_deletion_link',
  z.object({ userId: idSchema.nullable() }),
  PLAYER_MAIL_POLICY,
);

/** Runs the same statements for an unknown email, so that response time reveals no account. */
export async function requestDeletionLink(
  { database, pool }: Dependencies<'database' | 'pool'>,
  email: string,
  clientNetwork: string,
): Promise<void> {
  await consumeRateLimit(pool, NETWORK_LIMIT, clientNetwork);
  await consumeRateLimit(pool, EMAIL_LIMIT, email);
  const user = await findUserByEmail(database, email);
  await enqueueJob(database, mailDeletionLinkJob, { userId: user?.id ?? null });
}

export async function mailDeletionLink(
  {
    database,
    clock,
    config,
    mailSender,
  }: Dependencies<'database' | 'clock' | 'config' | 'mailSender'>,
  userId: string | null,
): Promise<void> {
  const recipient = userId && (await findRecipient(database, userId));
  if (!recipient) return;

  const expiresAt = addMilliseconds(clock.getCurrentTime(), TOKEN_LIFETIME_MS);
  const token = await createMailedToken(database, 'accountDeletionTokens', userId, expiresAt);
  const text = deletionRequestText[recipient.language].mail;
  await mailSender.sendMail({
    to: recipient.email,
    ...renderMail({
      language: recipient.language,
      subject: text.subject,
      paragraphs: [text.formatInstructions(TOKEN_LIFETIME_MS / MINUTE_MS)],
      action: {
        label: text.action,
        url: `${config.publicUrl}${DELETION_CONFIRMATION_PATH}?token=${token}`,
      },
      footnote: text.footnote,
    }),
  });
}
