import { idSchema } from '@escape-room/contract';
import * as z from 'zod';
import { defineJob } from '../../jobs/job';
import { STAFF_MAIL_POLICY } from '../../jobs/jobPolicies';

const bookingPayloadSchema = z.object({ bookingId: idSchema });

/** Generates the PDF and mails every payer and the venue. */
export const announceConfirmationJob = defineJob('announce_confirmation', bookingPayloadSchema);

/** Mails the venue about the cancellation of a booking that had been confirmed. */
export const announceCancellationJob = defineJob(
  'announce_cancellation',
  bookingPayloadSchema,
  STAFF_MAIL_POLICY,
);
