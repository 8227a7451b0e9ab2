import { idSchema } from '@escape-room/contract';
import * as z from 'zod';
import { defineJob } from '../../jobs/job';

export const deliverNotificationJob = defineJob(
  'deliver_notification',
  z.object({ notificationId: idSchema }),
);

const pushAttemptSchema = z.object({
  notificationId: idSchema,
  installationId: idSchema,
  retryCount: z.int(),
});
export type PushAttempt = z.infer<typeof pushAttemptSchema>;

/** One job per installation, so that a retry does not repeat the push on the others. */
export const pushNotificationJob = defineJob('push_notification', pushAttemptSchema);
