import { idSchema } from '@escape-room/contract';
import * as z from 'zod';
import { defineJob } from '../../jobs/job';
import { PLAYER_MAIL_POLICY, PUSH_POLICY } from '../../jobs/jobPolicies';

const notificationPayloadSchema = z.object({ notificationId: idSchema });

export const deliverNotificationJob = defineJob('deliver_notification', notificationPayloadSchema);

export const mailNotificationJob = defineJob(
  'mail_notification',
  notificationPayloadSchema,
  PLAYER_MAIL_POLICY,
);

const pushAttemptSchema = z.object({
  notificationId: idSchema,
  installationId: idSchema,
  retryCount: z.int(),
});
export type PushAttempt = z.infer<typeof pushAttemptSchema>;

/** One job per installation, so that a retry does not repeat the push on the others. */
export const pushNotificationJob = defineJob('push_notification', pushAttemptSchema, PUSH_POLICY);
