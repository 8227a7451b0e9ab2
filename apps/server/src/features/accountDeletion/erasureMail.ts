import { createHmac } from 'node:crypto';
import { addMilliseconds, HOUR_MS, type Language } from '@escape-room/contract';
import { erasureMailText } from '@escape-room/i18n/server/erasureMail';
import { deletionRequestText } from '@escape-room/i18n/server/deletionRequest';
import { EncryptJWT, jwtDecrypt } from 'jose';
import * as z from 'zod';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { defineJob, enqueueJob } from '../../jobs/job';
import { PLAYER_MAIL_POLICY } from '../../jobs/jobPolicies';
import { renderMail } from '../../mail/renderMail';

/** With the queue's longest backoff, about 6 hours, the job is gone within 24 hours. */
const DELIVERY_TIMEOUT_MS = 12 * HOUR_MS;

interface Recipient {
  email: string;
  language: Language;
}

/** The account no longer has the address, so the payload carries it, encrypted and with an expiry. */
export const sendErasureMailJob = defineJob(
  'send_erasure_mail',
  z.object({ encryptedRecipient: z.string() }),
  PLAYER_MAIL_POLICY,
);

function deriveEncryptionKey(signingSecret: string): Buffer {
  return createHmac('sha256', signingSecret).update(sendErasureMailJob.name).digest();
}

export async function enqueueErasureMail(
  transaction: Transaction,
  { config, clock }: Dependencies<'config' | 'clock'>,
  recipient: Recipient,
): Promise<void> {
  const encryptedRecipient = await new EncryptJWT({ ...recipient })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(addMilliseconds(clock.getCurrentTime(), DELIVERY_TIMEOUT_MS))
    .encrypt(deriveEncryptionKey(config.signingSecret));
  await enqueueJob(transaction, sendErasureMailJob, { encryptedRecipient });
}

export async function sendErasureMail(
  { config, clock, mailSender, logger }: Dependencies<'config' | 'clock' | 'mailSender' | 'logger'>,
  encryptedRecipient: string,
): Promise<void> {
  const result = await jwtDecrypt<Recipient>(
    encryptedRecipient,
    deriveEncryptionKey(config.signingSecret),
    { currentDate: clock.getCurrentTime() },
  ).catch(() => null);
  // The job must succeed: the queue would keep the payload of a failed one indefinitely.
  if (!result) return logger.warn('erasure mail dropped: encryptedRecipient is expired or invalid');

  const { email, language } = result.payload;
  const text = erasureMailText[language];
  await mailSender.sendMail({
    to: email,
    ...renderMail({
      language,
      subject: text.subject,
      paragraphs: [text.erasedData, deletionRequestText[language].consequences.retainedData],
      footnote: text.footnote,
    }),
  });
}
