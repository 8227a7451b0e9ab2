import type { AppDependencies } from '../../dependencies';
import { createJobHandler, CRON_EVERY_HOUR } from '../../jobs/job';
import type { Feature } from '../Feature';
import { registerAuthRoutes } from './authRoutes';
import { deleteExpiredRows } from './deleteExpiredRows';
import { registerProfileRoutes } from './profileRoutes';
import { sendResetMail, sendResetMailJob } from './requestPasswordReset';
import { registerResetPage } from './resetPage';

export function createUsersFeature(dependencies: AppDependencies): Feature {
  return {
    registerRoutes(server) {
      registerAuthRoutes(server, dependencies);
      registerProfileRoutes(server, dependencies);
      registerResetPage(server, dependencies);
    },
    jobHandlers: [
      createJobHandler(sendResetMailJob, (payload) => sendResetMail(dependencies, payload)),
    ],
    periodicJobs: [
      {
        name: 'delete_expired_rows',
        cronPattern: CRON_EVERY_HOUR,
        runJob: () => deleteExpiredRows(dependencies),
      },
    ],
  };
}
