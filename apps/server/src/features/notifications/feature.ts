import { notificationEndpoints } from '@escape-room/contract';
import type { AppDependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createJobHandler } from '../../jobs/job';
import type { Feature } from '../Feature';
import { deliverNotification } from './deliverNotification';
import { saveDeviceToken } from './deviceTokens';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox';
import { deliverNotificationJob, mailNotificationJob, pushNotificationJob } from './jobs';
import { mailNotification } from './mailNotification';
import { pushNotification } from './pushNotification';

export function createNotificationsFeature(dependencies: AppDependencies): Feature {
  const { database } = dependencies;
  return {
    registerRoutes(server) {
      registerEndpoint(server, notificationEndpoints.listNotifications, ({ caller, query }) =>
        listNotifications(database, caller.userId, query),
      );
      registerEndpoint(server, notificationEndpoints.markNotificationRead, ({ caller, params }) =>
        markNotificationRead(database, caller.userId, params.id),
      );
      registerEndpoint(server, notificationEndpoints.markAllNotificationsRead, ({ caller }) =>
        markAllNotificationsRead(database, caller.userId),
      );
      registerEndpoint(server, notificationEndpoints.saveDeviceToken, ({ caller, params, body }) =>
        saveDeviceToken(database, caller.sessionId, { ...params, ...body }),
      );
    },
    jobHandlers: [
      createJobHandler(deliverNotificationJob, ({ notificationId }) =>
        deliverNotification(dependencies, notificationId),
      ),
      createJobHandler(mailNotificationJob, ({ notificationId }) =>
        mailNotification(dependencies, notificationId),
      ),
      createJobHandler(pushNotificationJob, (attempt) => pushNotification(dependencies, attempt)),
    ],
  };
}
