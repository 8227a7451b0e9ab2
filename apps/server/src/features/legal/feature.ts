import type { AppDependencies } from '../../dependencies';
import { createJobHandler, CRON_EVERY_HOUR } from '../../jobs/job';
import type { Feature } from '../Feature';
import { registerDeletionPages } from './deletionPages';
import { deleteExpiredDeletionTokens } from './deletionTokens';
import { registerOperatorPages } from './operatorPages';
import { mailDeletionLink, mailDeletionLinkJob } from './requestDeletionLink';
import { mailWithdrawalNotice, mailWithdrawalReceipt } from './withdrawalMail';
import { registerWithdrawalPages } from './withdrawalPages';
import {
  deleteUndeliveredWithdrawalRequests,
  mailWithdrawalNoticeJob,
  mailWithdrawalReceiptJob,
} from './withdrawalRequests';

export function createLegalFeature(dependencies: AppDependencies): Feature {
  return {
    registerRoutes(server) {
      registerOperatorPages(server, dependencies.config);
      registerWithdrawalPages(server, dependencies);
      registerDeletionPages(server, dependencies);
    },
    jobHandlers: [
      createJobHandler(mailWithdrawalNoticeJob, ({ requestId }) =>
        mailWithdrawalNotice(dependencies, requestId),
      ),
      createJobHandler(mailWithdrawalReceiptJob, ({ requestId }) =>
        mailWithdrawalReceipt(dependencies, requestId),
      ),
      createJobHandler(mailDeletionLinkJob, ({ userId }) => mailDeletionLink(dependencies, userId)),
    ],
    periodicJobs: [
      {
        name: 'delete_expired_legal_requests',
        cronPattern: CRON_EVERY_HOUR,
        async runJob() {
          await deleteExpiredDeletionTokens(dependencies);
          await deleteUndeliveredWithdrawalRequests(dependencies);
        },
      },
    ],
  };
}
