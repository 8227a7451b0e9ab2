import { SECOND_MS } from '@escape-room/contract';
import { formatNotification } from '@escape-room/i18n';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { findRecipient } from '../users/queries';
import { deleteDeviceToken, listInstallations } from './deviceTokens';
import { findNotification } from './inbox';
import { pushNotificationJob, type PushAttempt } from './jobs';

const MAX_PUSH_RETRY_COUNT = 6;
const FIRST_PUSH_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Exponential backoff with jitter. The queue's own backoff starts sooner than FCM allows. */
function calculateRetryDelayMs(retryCount: number): number {
  return Math.round(FIRST_PUSH_RETRY_DELAY_MS * 2 ** (retryCount + Math.random()));
}

export async function pushNotification(
  { database, pushSender, logger }: Dependencies<'database' | 'pushSender' | 'logger'>,
  attempt: PushAttempt,
): Promise<void> {
  const { notificationId, installationId, retryCount } = attempt;
  const notification = await findNotification(database, notificationId);
  if (!notification) return;
  const { userId, kind, refType, refId, details } = notification;
  const recipient = await findRecipient(database, userId);
  // The installation can have signed out, or changed account, since the job was enqueued.
  const installations = await listInstallations(database, userId);
  const installation = installations.find(
    (candidate) => candidate.installationId === installationId,
  );
  if (!recipient || !installation) return;

  const { platform, token } = installation;
  const result = await pushSender.sendPush(
    { platform, token },
    {
      ...formatNotification(notification, recipient.language),
      data: { notificationId, kind, refType, refId, date: details.date },
    },
  );
  if (result.status === 'sent') return;

  logger.warn({ ...result, notificationId, platform, retryCount }, 'push failed');
  if (result.status === 'unregistered') await deleteDeviceToken(database, token);
  if (result.status === 'retryable' && retryCount < MAX_PUSH_RETRY_COUNT) {
    await enqueueJob(
      database,
      pushNotificationJob,
      { ...attempt, retryCount: retryCount + 1 },
      result.retryAfterMs ?? calculateRetryDelayMs(retryCount),
    );
  }
}
